import type { TopicVocabulary } from './topicVocabulary';

export const STUDY_VOCABULARY: TopicVocabulary = {
  aliases: ['school', 'university', 'uni', 'college', 'studies', 'education', 'learning'],
  headings: `
    arabic assignment chapter chinese class classes course definitions dutch econ english essay
    formulae formulas french german grammar greek history italian japanese korean latin law
    lecture lesson mandarin mocks paper portuguese psych quiz reading russian scales school
    science sources spanish study theory uni verbs welsh`,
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
  specific: `
    a_levels a_p abiotic ablative abolition absolutism accusative acetyl acetylcholine acid_base
    actin action_potential activation_energy active_recall actus_reus adam_smith adaptation
    adjective adverb aeneid aerobic_respiration agar aggregate_demand ainsworth aldehyde algebraic
    algorithm alkali alkane alkene alkyl alkyne allegory allele alliteration alveoli
    american_revolution amide amine amino_acid amygdala amylase anaerobic anaphase anatomy
    ancient_egypt ancient_greece ancient_rome angiosperm anglo_saxon animal_farm anion
    annotated_bibliography anode anova answer_key anthropology antiderivative antigone ap_bio
    ap_chem ap_exam apartheid appeasement apush aqa aquinas archimedes aristotle arithmetic
    armistice arpeggio arrhenius art_history asch assignment assonance astronomy astrophysics
    asymptote atom atomic atomic_number atp attachment_style attachment_theory augustus austen
    automata auxin av_node avl avogadro axiom axon aztec backpropagation bandura bar_exam baroque
    base_pair bastille bauhaus bayes behaviourism bell_curve bentham benzene beowulf bernoulli
    bibtex big_o bijection binary_search binary_tree binomial bio biochem biodiversity biome
    biomechanics bismarck black_death blackboard blake blitzkrieg bohr bolshevik book_report
    boolean_algebra bopomofo botany bourdieu bourgeoisie bowlby boyle brachial_plexus
    bronfenbrenner bronte bst btec bubble_sort buffer_solution burgess_model byzantine cadences
    caesar calc calorimetry calvin_cycle campus camus capacitance capstone carbocation
    carbon_cycle carbonyl carboxylic carpals case_law catalyst cathode cation ccna cell_cycle
    cell_division cell_membrane cell_wall cellular_respiration central_limit centripetal
    cerebellum cfa chain_rule charlemagne chaucer cheat_sheet chem chemical_bond chemical_reaction
    chi_square chiaroscuro chirality chlorophyll chloroplast chomsky chromatography chromosome
    cicero circle_theorem cissp civics civil_rights civil_war class_test classical_conditioning
    classics classmate climate_zone close_reading codon coefficient cognition cognitive_dissonance
    college_application college_essay colonialism combinatorics common_app comparative_advantage
    compilers comprehension comptia computer_science conditional_tense confidence_interval
    confucius conjugate conjugations conjunction constantinople constitution copernicus cosine
    coulomb counterpoint coursemate covalent cranial cranial_nerve crispr critical_thinking
    cromwell crucible crusades cuban_missile cubism curriculum cyrillic cytokinesis cytoplasm
    dante darwin data_structure dative dative_case deadweight declension decolonisation dele delf
    demand_curve demographic_transition denominator dependent_variable derivation derivative
    derrida descartes descriptive_statistics detente determinant dickens differential_equation
    differentiation diffraction diffusion dijkstra diploid diploma discrete_math dissection
    distillation dna doppler dostoevsky dot_product double_helix dracula dramatic_irony
    driving_theory due_process duffy durkheim dynamic_programming dynasty easement ecology econ
    econometrics economics ecosystem edexcel edx eigenvector einstein elasticity electrolysis
    electromagnetic electron electronegativity electrophile electrophoresis electrostatics
    emancipation embryology empiricism enantiomer endocrine endoplasmic endothermic engels
    english_lit enjambment enlightenment enthalpy entropy enzyme epidemiology epistemology
    epithelial epithelium epq equation equilibrium erikson erosion essay_due ester estoppel et_al
    ethics ethnography euclid eukaryote eukaryotic euler euripides evolution exam_board exams
    existentialism exothermic externality extra_credit factorial factorise factorize fafsa faraday
    fascism federalism federalist feudal feudalism fibonacci fiduciary fieldwork final_exam
    final_paper final_project finals finals_week fiscal_policy fission flash_card flashcards
    food_chain foreshadowing foucault founding_fathers fourier fraction frankenstein free_body
    freud friedman functional_group functionalism future_tense galileo game_theory gamete gandhi
    gatsby gauss gaussian gene_expression genetics genitive genome genotype geography geology
    geopolitics gerund gettysburg gibbs glasnost glomerulus goffman golgi gorbachev gothic_novel
    grad_school grade_boundaries grades grammar graph_theory gravitational great_depression
    grignard habeas haemoglobin half_life halogen hamiltonian hamlet handmaid hangul haploid
    hardy_weinberg harlow hash_table hashing hastings hayek hazard_perception heaney hearsay hegel
    heidegger heisenberg henry_viii herodotus hess heteroskedasticity heterozygous highway_code
    hippocampus histogram histology historiography hitler hobbes holocaust homeostasis homer
    homomorphism homozygous hooke hopital hubble hume hw hybridisation hybridization hydrocarbon
    hydrogen_bond hydrolysis hyperbole hypotenuse hypothalamus hypothesis hypothesis_test iambic
    ideal_gas igcse igneous ileum iliad immunology impedance imperative imperialism impressionism
    inca independent_variable indicative inductance inertia infinitive injective inorder
    insertion_sort inspector_calls integer integral integrand integrate_by intermolecular
    interphase interwar intro_to ionic ionisation irregular_verbs isomer isosceles isotope
    jacobian jane_eyre jekyll jim_crow joule journal_article joyce jstor judicial_review jung
    jurisprudence kafka kana kant katakana keats keigo kepler ketone key_concepts key_dates
    key_quotes key_signature key_terms keynes keynesian khan_academy khrushchev kierkegaard
    kinematics kinetic king_lear kirchhoff kohlberg kuhn kurtosis lab_partner lab_writeup lagrange
    lagrangian laplace laplacian larkin lattice le_chatelier league_of learning_objective
    learning_outcomes lecturer leibniz lemma lenin lepton lesson lesson_notes limiting_reactant
    limiting_reagent linear_algebra linear_regression linked_list literary_devices literature
    lithosphere loftus logarithm long_division longshore lorenz luther lymphocyte lysosome macbeth
    machiavelli magna_carta malthus manifest_destiny mao marbury marginal_cost marking_scheme
    markov markovnikov marshall_plan marx marxism maslow math mathematics matrices matrix maxwell
    mccarthyism mcq medulla meiji memorise memorize mendel mens_rea mercantilism merge_sort
    meristem mesopotamia metabolism metamorphic metaphase metaphor metaphysics microbiology
    milgram milton ming mitochondrion mla mnemonic mock_exam mockingbird modal_verb modernism
    modular_arithmetic module molar_mass molar_volume molarity molecule momentum monetary_policy
    monomer moodle morpheme morphology mrna mughal multicollinearity multiple_choice mussolini
    myelin myosin nadh napoleon napoleonic nash_equilibrium nationalism natural_log nazi nclex
    negligence nephron nernst nervous_system neuron neuroscience neurotransmitter neutron new_deal
    new_words newton nietzsche nitrogen_cycle nmr noble_gas nominative normal_distribution
    normalisation norman_conquest noun np_complete nucleophile nucleotide nucleus null_hypothesis
    number_theory numerator numerical_methods nvq odyssey oedipus ohm oligopoly online_course
    onomatopoeia open_day open_university operant opportunity_cost oral_exam orbital organelle
    organic_chemistry orgo orwell osce osi_model osmosis osteoblast othello ottoman_empire
    ottomans overfitting ovid oxbow oxidation oxidative oxymoron ozymandias p_value parabola
    parallax parsons partial_derivative participle particles passe_compose past_participle
    pathetic_fallacy pathophysiology pavlov pcr pearl_harbor peloponnesian pentameter peptide
    percent_yield personification phagocytosis pharaoh pharmacokinetics pharmacology phenol
    phenotype philosophy phloem phoneme phonetics phonics phonology phospholipid phosphorylation
    photoelectric photon phrasal_verb physiology piaget pinyin pituitary plagiarism planck
    plantagenet plasmid plate_boundary plath plato pluperfect pmp poetry_anthology poisson
    poli_sci political_science polymer polymerase polynomial pomodoro popper positivism
    postcolonial postgraduate postmodernism practice_paper practice_problem precalc precedent
    preorder_traversal preposition present_perfect present_tense preterite probability prof
    prohibition projectile prokaryote prokaryotic proletariat pronoun pronunciation proof_by
    prophase proton psat psych psychology punic punnett purkinje pyruvate qbank qing quadratic
    quantum quantum_mechanics quark quartile question_bank quicksort quiz quizlet quotation
    quotient radian radioactive ratio_decidendi rawls reactant reading_comprehension
    reading_response reagent recitation reconstruction recursion redox redshift reflexive
    reformation refraction regression reichstag relativity renaissance research_methods
    research_question resit response_paper retake rhetoric rhetorical ribosome ricardo riemann rna
    robespierre rock_cycle rococo romaji roman_republic romanticism romeo rosa_parks rostow
    rousseau rubisco rubric russian_revolution sa_node sample_size sarcomere sartre sat_prep
    scalar scaphoid scholarship school_project schrodinger science_fair science_project
    scientific_method sedimentary semantics semaphore semiotics set_text set_theory shakespeare
    shogun sight_reading significant_figures simile simultaneous_equation skinner sn1 sn2
    social_contract social_studies socrates soh_cah sohcahtoa solfege soliloquy solubility solute
    sonnet sophocles spaced_repetition sparta speciation specific_heat spectroscopy spelling_test
    spelling_words spinoza spss stagflation stalin standard_deviation stanza statistics stats
    statute steinbeck stomata streetcar stroop stuarts student study study_abroad study_for
    studying subduction subnetting suez suffrage suffragette summer_school supply_curve surds
    surrealism suvat syllogism symbolism synapse t_test tangent taxonomy taylor_series tcp
    tectonic telophase tempest test_prep thalamus thesis_statement thevenin thucydides
    time_signature times_table titrate to_memorise to_memorize to_revise to_study tolstoy topology
    tort transcription_factor transpiration transverse treaty trench_warfare triangles trig trna
    trophic trotsky tsar tudor turing turnitin tutor tutorial twelfth_night ucas ucat umlaut
    undergrad undergraduate uni unit_circle university usmle utilitarianism uworld vacuole valence
    valency variance vectors velocity verb verb_endings versailles vietnam_war villi virgil vsepr
    vygotsky wanikani water_cycle watergate wave_function wavelength weathering weber weimar
    wittgenstein woolf word_count word_list words_to wordsworth working_memory worksheet world_war
    wuthering ww1 ww2 wwi wwii xylem yalta yeats z_score zimbardo zoology zotero zygote`,
  typical: `
    academic acceleration acids acute_angle aerobic alliances alphabet amendment amplitude analyse
    ancient antibody antigen aorta apa argumentative assessment asteroid atmosphere atoms atrium
    attachment axioms bachelor battle behaviourist bfs biography biological birth_rate boolean
    capacitor capitalism carbon carbon_dioxide causes_of cells cert certification chapter
    chapter_summary characterisation chemical chords churchill circumference citation cite
    civilisation civilization class classes classroom climate cognitive college colonial colonies
    colony combustion communism compiler complexity condensation conduction congress conquer
    conquest consonant constant convection correlation cortex coursebook cram crash_course crusade
    deadlock decay decimal deduce defendant defined_as democracy density derive deviation dfs
    diagram dialect diastole dictatorship dictionary differentiate displacement dissolve
    distribution doctrine dopamine eigen elective electoral emperor empire empirical enrol enroll
    enrollment enrolment epoch essay evaporation examiner exponent exponential faculty fallacy
    feminine femur fluency fluent footnote fossil french_class freshman friction gdp genes genus
    german_class glacial globalisation glossary gothic graded gradient graduation graphs gravity
    greek_myth group_project handout heap hemisphere heredity highers historian history_of
    hydrogen idiom imagery imperfect inductive inequality inference integrate invasion ion irony
    java javascript jurisdiction kelvin key_term kingdom learn learning lectures liberalism lipid
    literary locke logic longitudinal machine_learning magma magnetic magnitude mammal marginal
    masculine masters meander median medieval membrane methodology militarism mocks modulus
    molecular monarch monarchy monopoly motif mutation mwf nebula neural_network neutralisation
    nitrate nitrogen node notes_on novelist nuclear nucleic optics orbit organ organism ottoman
    oxide oxygen paradigm paragraph parallelogram paraphrase parliament particle pathogen
    peer_review pendulum perimeter permutation ph philosopher phrasebook phrases plagiarise
    plaintiff plural poem_analysis poet poetry polar polygon polymorphism population postulate
    practise prefix prerequisite primary_source prime_number propaganda prose proteins pupil
    python qualitative quantitative radiation radius ratio reactions receptor recite reflection
    represents republic resistance resistor respiration revolution rhyme roosevelt rotation
    schema_theory scholar school science scientific scientist secondary_source sediment semicolon
    semitone sine singular slavery socialism sociologist solvent sonnets sophomore soviet spanish
    species spell spelling stages stimulus stoicism structure_of studied subject_verb substrate
    suffix sulfate supervisor supreme_court surplus syllable symbol symbolises synonym syntax
    synthesis systole te_form teacher tenses terminology test_friday test_monday test_on
    test_tomorrow themes theories theorist theory theta tissue to_learn topic_sentence torque
    transcript translate translation treaties triangle truman tth tuition types_of urbanisation
    ussr vector ventricle vertex viking voltage vowel wavefunction`,
  weak: `
    abstract acid act advisor analysis angle answer argument array artery attrition author axis
    bacteria base bones calculator canvas cause cell century circuit clause compare compound
    concept conditioning consideration context cos course covers credits criteria curve debits
    define definition degree demand discuss dorm draft due effect element energy evaluate evidence
    example exercise experiment explain factor force formula french frequency function gene german
    grade graph highlighter history hormone integration intro italian iterate japanese lab
    language latin law library library_books limit limits lincoln loop mandarin mark mass meaning
    memory method model molar mole ms narrator nerve outline page paper perception planet pointer
    power practical practice principle problem proof properties prove question quotes reaction
    read reading recap references rehearsal research results roman rule section sentence
    short_term sin slope solve source stage structure submit supply ta tense term test tests theme
    topic types understand unit variable victorian war wave word wrong`,
  patterns: [
    // A reference to course material.
    [
      'typical',
      /\b(?:[Cc]h\.? ?|pp?\. ?|pp? )\d+\b|\b(?:pages|questions?|exercises?|problems?|[Uu]nit|[Pp]aper) \d/,
    ],
    // A course code or a mark.
    ['typical', /\b[A-Z]{2,4} ?[1-4]\d[01]\b|[a-z] 101\b|\b\d+ marks\b/],
    // A formula or a definition.
    ['typical', /[a-z)] = [a-z(]|\b[a-z]=[a-z]{1,2}\b|\bO\(|\^\d|\bd[xy]\b/i],
    // A historical year.
    ['typical', /\b(?:in|of|[A-Z][a-z]+) (?:1[0-8]\d[1-9]|19[0-6]\d)\b/],
    // An academic suffix.
    [
      'typical',
      /[a-z]{3}(?:ology|onomy|olysis|genesis|philic|trophic|morphism|[aeio][lnrv]ism)\b/i,
    ],
  ],
};
