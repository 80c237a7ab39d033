import type { TopicVocabulary } from './topicVocabulary';

export const STUDY_VOCABULARY: TopicVocabulary = {
  aliases: ['school', 'university', 'uni', 'college', 'studies', 'education', 'learning'],
  decisive: `
    a_level algebra anki bibliography biochemistry biology calculus chemistry class_note
    conjugation coursera coursework dissertation duolingo eigenvalue essay_outline essay_plan exam
    flashcard french_revolution gcse geometry glycolysis gmat gpa gre hiragana homework hsk ielts
    industrial_revolution irregular_verb jlpt kanji krebs lab_note lab_report language_exchange
    lecture linguistics lit_review literature_review lsat macroeconomics mark_scheme mcat meiosis
    microeconomics midterm mitochondria mitosis mock_test natural_selection office_hours
    organic_chem past_paper past_tense periodic_table personal_statement phd photosynthesis
    physics plate_tectonics practice_question practice_test problem_set professor pset pythagoras
    reading_week research_paper revise revision revision_plan roman_empire semester seminar
    sociology stoichiometry study_group study_guide study_note study_plan study_session
    subjunctive syllabus term_paper textbook theorem theory_test thermodynamics thesis titration
    toefl trigonometry tutorial_sheet udemy viva vocab vocabulary`,
  typical: `
    acceleration accusative adjective algorithm alkane alkene allele alliteration amendment
    amplitude anatomy anova anthropology antibody antigen apa aristotle artery assignment
    astronomy atom atp attachment_theory austen axiom backpropagation bacteria bayes behaviourism
    benzene big_o binary_search binary_tree binomial bio biome byzantine campus capacitor
    capitalism carbon_dioxide case_law catalyst certification chapter chem chlorophyll chloroplast
    chromosome circuit citation cite civil_war classmate classroom cognitive cold_war college
    colonial communism compiler complexity compound conditioning confidence_interval conjugate
    constitution correlation cortex cos cosine coursemate covalent cranial credits curriculum
    cytoplasm darwin data_structure dative debits definition demand_curve democracy denominator
    derivative descartes determinant deviation dickens differentiate dijkstra diploma distribution
    dna durkheim dynasty ecology econ economics ecosystem elasticity elective electrolysis
    electron emancipation empire enlightenment enrol enroll entropy enzyme epistemology equation
    equilibrium erosion essay et_al ethics experiment exponent externality factorise fallacy
    fascism federalism feminine feudal finals fission footnote foreshadowing formula foucault
    fraction french_class frequency freud friction gatsby gdp genetics genotype geography geology
    german_class grades gradient graduation grammar gravity greek_myth group_project hamlet
    hash_table hitler hobbes homeostasis hormone hume hydrogen hypothesis iambic idiom imagery
    imperfect imperialism infinitive integral integration ion isotope joule journal_article
    jurisdiction kant key_term keynes keynesian kinetic lab learning_objective lecturer lemma
    lenin lesson liberalism linked_list literature locke logarithm macbeth machine_learning magma
    magnetic marginal marks marx marxism masculine masters math mathematics maths matrix median
    medieval membrane memorise memorize mens_rea merge_sort metaphor metaphysics methodology
    militarism mla mnemonic module molar mole molecule momentum monarchy monopoly mutation
    napoleon narrator nationalism negligence nerve neural_network neuron neutron newton nietzsche
    nitrogen noun nucleus ohm oligopoly online_course opportunity_cost orbit organism orwell
    osmosis othello ottoman overfitting oxidation oxygen p_value parliament participle pavlov
    peer_review ph pharmacology phenotype philosophy photon phrasebook physiology piaget plato
    plural polymorphism polynomial postgraduate precedent prerequisite preterite probability prof
    pronoun pronunciation proof proton psych psychology quadratic quantum quicksort quiz
    radioactive reagent recursion references reformation refraction regression renaissance
    resistor resit respiration revolution ribosome rna roman rousseau rubric scholarship sediment
    shakespeare simile sin sine singular slavery socialism socrates soliloquy solvent sonnet
    spanish species stalin stanza statistics stats statute stimulus student study studying
    suffrage supervisor supply_and surplus syllogism symbolism synapse tangent teacher tectonic
    tense theory theta torque tort translate translation treaty tudor tutor tutorial undergrad
    undergraduate uni university urbanisation utilitarianism variance vector velocity ventricle
    verb victorian voltage wavelength weber word_count worksheet world_war ww1 ww2 wwi wwii`,
  weak: `
    academic acid analysis answer argument author cause cell century class compare concept course
    curve define degree demand due effect energy evidence evolution example exercise explain force
    french function gene german grade history italian japanese latin law learn library mandarin
    mark mass method notes_on page paper practice principle problem question quotes reaction read
    reading recap research rule school science section solve source submit supply term test theme
    topic understand unit war`,
  pattern:
    /\b(?:[Cc]h|pp?)\.? ?\d+\b|\b[A-Z]{2,4} ?[1-4]0\d\b|\b[Ww]eek \d+\b|\bpages \d|[\w)] = \S|\bO\(|\b1[4-8]\d\d\b|\^\d/g,
};
