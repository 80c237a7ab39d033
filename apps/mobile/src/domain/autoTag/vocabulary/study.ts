import type { TopicVocabulary } from './topicVocabulary';

export const STUDY_VOCABULARY: TopicVocabulary = {
  aliases: ['school', 'university', 'uni', 'college', 'studies', 'education', 'learning'],
  decisive: `
    lecture exam midterm homework coursework dissertation thesis syllabus semester revision
    flashcard anki textbook seminar professor problem_set pset past_paper lab_report study_group
    study_plan study_guide study_session study_note class_note office_hours literature_review
    lit_review bibliography gcse a_level ielts toefl gre gmat mcat lsat jlpt hsk gpa phd viva
    vocab vocabulary conjugation subjunctive theorem calculus algebra trigonometry geometry
    eigenvalue biology chemistry biochemistry physics sociology linguistics microeconomics
    macroeconomics photosynthesis mitosis meiosis mitochondria stoichiometry thermodynamics
    titration duolingo coursera udemy practice_test mock_test theory_test practice_question
    essay_plan essay_outline research_paper term_paper kanji hiragana`,
  typical: `
    study studying revise essay assignment quiz chapter tutor tutorial lecturer prof teacher
    student university uni college campus course module curriculum lesson worksheet scholarship
    undergraduate postgraduate diploma certification enrol enroll citation cite footnote apa mla
    hypothesis methodology experiment lab theory definition formula equation derivative integral
    matrix vector polynomial quadratic logarithm proof lemma probability statistics stats variance
    regression deviation math maths mathematics bio chem econ economics psychology psych
    philosophy geography anatomy physiology pharmacology genetics ecology geology astronomy
    anthropology literature grammar verb noun adjective pronoun tense preterite dative accusative
    pronunciation molecule atom electron proton neutron ion isotope enzyme dna rna atp chromosome
    allele membrane nucleus ribosome neuron synapse organism osmosis respiration glycolysis
    catalyst covalent oxidation entropy velocity acceleration momentum newton quantum wavelength
    equilibrium elasticity gdp monopoly revolution empire treaty dynasty medieval renaissance
    feudal colonial ww1 ww2 wwi wwii cold_war civil_war world_war constitution shakespeare macbeth
    hamlet sonnet symbolism kant plato aristotle descartes utilitarianism epistemology cognitive
    conditioning freud piaget pavlov algorithm recursion big_o binary_search data_structure
    neural_network gradient tort negligence precedent memorise memorize mnemonic finals rubric
    supervisor et_al word_count group_project`,
  weak: `
    class school learn read reading history science research paper grade mark degree library topic
    concept example exercise question practice term unit section page source argument analysis
    cell function reaction energy force mass acid law war century french spanish german italian
    japanese mandarin latin due submit explain define compare evidence gene evolution author
    academic test`,
  pattern: /\b(?:[Cc]h|pp?)\.? ?\d+\b|\b[A-Z]{2,4} ?[1-4]0\d\b/g,
};
