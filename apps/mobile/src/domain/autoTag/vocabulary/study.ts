import type { TopicVocabulary } from './topicVocabulary';

export const STUDY_VOCABULARY: TopicVocabulary = {
  aliases: ['school', 'university', 'uni', 'college', 'studies', 'education', 'learning'],
  decisive: `
    a_level algebra anki bibliography biochemistry biology calculus chemistry class_note cold_war
    conjugation contract_law coursera coursework dissertation duolingo eigenvalue essay_outline
    essay_plan exam flashcard french_revolution gcse geometry glycolysis gmat gpa gre
    group_presentation hiragana homework hsk ielts industrial_revolution irregular_verb jlpt kanji
    krebs lab_note lab_report language_exchange lecture lecture_note linguistics lit_review
    literature_review lsat macroeconomics mark_scheme mcat meiosis microeconomics midterm
    mitochondria mitosis mock_test music_theory natural_selection office_hours organic_chem
    past_paper past_tense periodic_table personal_statement phd photosynthesis physics
    plate_tectonics practice_exam practice_question practice_test problem_set professor pset
    pythagoras reading_week research_paper revise revision revision_plan roman_empire semester
    seminar sociology stoichiometry study_group study_guide study_note study_plan study_session
    subjunctive syllabus term_paper textbook theorem theory_test thermodynamics thesis titration
    toefl trigonometry tutorial_sheet udemy viva vocab vocabulary`,
  typical: `
    acceleration accusative adjective algorithm alkane alkene allele alliteration alveoli
    amendment amplitude anatomy anova anthropology antibody antigen ap_bio apa aristotle array
    artery assignment astronomy asymptote atom atp attachment_theory austen avogadro axiom aztec
    backpropagation bacteria bayes behaviourism behaviourist benzene big_o binary_search
    binary_tree binomial bio biome bolshevik boolean bronte byzantine campus capacitor capitalism
    carbon_dioxide case_law catalyst cert certification chapter characterisation chaucer chem
    chlorophyll chloroplast chromosome churchill circuit circumference citation cite civil_war
    classmate classroom clause cognition cognitive college colonial communism compiler complexity
    compound conditioning confidence_interval conjugate constitution correlation cortex cos cosine
    coursemate covalent cranial crash_course credits crusade curriculum cytoplasm darwin
    data_structure dative debits declension definition demand_curve democracy denominator
    derivative descartes determinant deviation diagram diastole dickens differentiate dijkstra
    diploma distribution dna doctrine durkheim dynasty ecology econ economics ecosystem elasticity
    elective electrolysis electron emancipation empire enlightenment enrol enroll enthalpy entropy
    enzyme epistemology equation equilibrium erosion essay et_al ethics ethnography existentialism
    experiment exponent externality factorise fallacy fascism federalism feminine femur feudal
    finals fission footnote foreshadowing formula foucault fraction french_class frequency freud
    friction gatsby gdp genetics genitive genotype geography geology german_class grades gradient
    graduation grammar gravity greek_myth group_project hamlet hash_table highlighter hitler
    hobbes homeostasis hormone hume hydrogen hypotenuse hypothesis iambic idiom imagery imperfect
    imperialism inequality inertia infinitive integer integral integration ion ionic isomer
    isotope iterate java javascript joule journal_article jurisdiction kana kant katakana key_term
    keynes keynesian khan_academy kinematics kinetic lab learning_objective lecturer lemma lenin
    lesson liberalism lincoln linked_list literature locke logarithm loop macbeth machine_learning
    magma magnetic marginal marks marx marxism masculine masters math mathematics maths matrix
    median medieval membrane memorise memorize mens_rea merge_sort mesopotamia metaphor
    metaphysics methodology militarism mla mnemonic module molar mole molecule momentum monarchy
    monopoly moodle mutation napoleon narrator nationalism nazi nebula negligence nephron nerve
    neural_network neuron neutron newton nietzsche nitrogen noun nucleus ohm oligopoly
    online_course opportunity_cost orbit organism orwell osmosis othello ottoman overfitting
    oxidation oxygen p_value parliament participle pavlov peer_review perception perimeter
    permutation ph pharmacology phenotype philosophy photon phrasebook physiology piaget pinyin
    plato plural poem_analysis pointer polymorphism polynomial postgraduate practical precedent
    prerequisite preterite probability prof pronoun pronunciation proof proton psych psychology
    python quadratic qualitative quantitative quantum quicksort quiz quizlet quotation radioactive
    reagent recitation recursion redox references reformation refraction regression rehearsal
    relativity renaissance research_question resistor resit respiration revolution ribosome rna
    roman roosevelt rousseau rubric sample_size sat_prep schema_theory scholarship sediment
    semitone shakespeare short_term simile sin sine singular slavery slope socialism socrates
    soliloquy solvent sonnet spanish species stalin stanza statistics stats statute steinbeck
    stimulus stoicism student study studying suffrage supervisor surplus syllogism symbolism
    synapse syntax systole ta tangent te_form teacher tectonic tense theory thesis_statement theta
    torque tort translate translation treaty truman tudor tutor tutorial undergrad undergraduate
    uni university urbanisation utilitarianism valence variable variance vector velocity ventricle
    verb versailles victorian viking voltage wavelength weber weimar word_count worksheet
    world_war ww1 ww2 wwi wwii`,
  weak: `
    academic acid analysis answer argument author cause cell century class compare concept
    consideration course curve define degree demand due effect energy evidence evolution example
    exercise explain force french function gene german grade history italian japanese latin law
    learn library mandarin mark mass method model notes_on page paper practice principle problem
    properties question quotes reaction read reading recap research rule school science section
    solve source stages submit supply term test theme topic types understand unit war`,
  pattern:
    /\b(?:[Cc]h|pp?)\.? ?\d+\b|\b[A-Z]{2,4} ?[1-4]0\d\b|\b[Ww]eek \d+\b|\bpages \d|[\w)] = \S|\bO\(|\b1[4-8]\d\d\b|\^\d/g,
};
