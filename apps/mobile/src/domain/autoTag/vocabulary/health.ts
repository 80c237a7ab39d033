import type { TopicVocabulary } from './topicVocabulary';

export const HEALTH_VOCABULARY: TopicVocabulary = {
  aliases: ['fitness', 'medical', 'wellbeing', 'wellness', 'exercise'],
  headings: `
    abs arms baby back bp bulking calories chest climbing core cutting cycle diet exercise eyes
    fasting health hospital jabs knee legs macros meds mood pain period pills pull push readings
    recovery results run running runs rx skin sleep steps stretches sugar swim tablets teeth
    therapy tooth training walk water weight`,
  decisive: `
    amoxicillin antibiotic antidepressant arthritis asthma back_pain bench_press biopsy
    blood_pressure blood_results blood_sugar blood_test blood_work bloodwork cardio cardiologist
    cbt check_up checkup chemo chemotherapy chiropractor cholesterol colonoscopy couch_to crossfit
    deadlift dentist dermatologist diabetes diagnosis doctor eye_exam eye_test flu_jab flu_shot
    food_diary gp gym hba1c heart_rate hiit hygienist inhaler insomnia insulin
    intermittent_fasting leg_day levothyroxine lose_weight mammogram marathon medication meds
    mental_health metformin midwife migraine mri optician optometrist orthodontist osteopath
    paediatrician panic_attack parkrun pediatrician physical_therapy physio physiotherapist
    physiotherapy pilates prescription psychiatrist pull_day push_day quit_smoking root_canal
    sertraline side_effect sleep_log smear_test sore_throat squat statin symptom symptom_diary
    test_results therapist therapy_session training_plan ultrasound week_scan weight_loss
    wisdom_tooth workout x_ray yoga`,
  specific: `
    1rm a1c a_e abscess accutane acetaminophen ache achilles acid_reflux acl acne acupuncture
    acupuncturist adderall addiction adhd advil albuterol allergic allergist allergy allopurinol
    alzheimer ambien amitriptyline amlodipine amrap anaemia anaesthetic anemia anesthesia angina
    angiogram ankle antacid antenatal antihistamine anxiety anxiety_attack apixaban apnea apnoea
    appendicitis arrhythmia arthritic aspirin astigmatism audiologist autoimmune b12 back_day
    back_exercises back_spasm backache bad_back barbell benadryl benign beta_blocker bicep bipolar
    birth_control birth_plan bleeding blister bloated bloating blood_count blood_donation
    blood_draw blood_glucose blood_thinner blood_type bloods bmi body_fat body_weight bodyweight
    bone_density botox bowel bowel_movement box_breathing bp brain_fog braxton breast_exam
    breastfeeding breathing_exercise breathless broken_bone bronchitis bunion bupropion burpee
    c25k c_section calf_raise calisthenics calorie calorie_deficit calpol cancer cardio_day
    cardiology carpal carpal_tunnel cataract cbc celiac cervical cetirizine chest_day
    chest_infection chest_pain chest_press chickenpox chin_up chiro cholesterol_test citalopram
    clamshell claritin clinic codeine coeliac cold_sore cold_symptoms colic colitis concerta
    concussion constipated constipation contact_lens contraception copd cortisol cortisone cough
    coughing counseling counselling covid cpap cramp cravings creatine creatinine crohn croup crp
    crunches crutches ct_scan cyst dead_bug decongestant deep_sleep dehydrated deload dementia
    dental dental_cleaning dentures depression derm dermatology dexa diabetic dialysis diarrhea
    diarrhoea diastolic diazepam diclofenac diet dietician dietitian dizziness dizzy
    doctors_appointment doms dosage dose doxycycline dry_eyes dry_jan dry_january dumbbell
    ear_drops ear_infection earache easy_run ecg echocardiogram eczema eeg egfr ekg electrolytes
    eliquis elliptical emdr emom endocrinologist endometriosis endoscopy ent epidural epilepsy
    epipen escitalopram estradiol estrogen exercise eye_doctor eye_drops face_pull family_doctor
    fartlek fasciitis fasting fatigue ferritin fertility fever fexofenadine fibroid fibromyalgia
    finasteride first_aid fitness flare_up flonase flu fluoxetine foam_roll fodmap folic food_log
    food_poisoning foot_pain fracture frozen_shoulder gabapentin gallbladder gallstone gastro
    gaviscon gerd glaucoma glp glucose glute goblet_squat gout gum_disease gynae haemorrhoid
    half_marathon hamstring hangboard hay_fever hayfever hdl head_cold headache health
    health_check hearing_aid hearing_test heart_attack heart_disease heartburn hemorrhoid hernia
    hip_flexor hip_pain hip_replacement hip_thrust hives hospital hot_flash hot_flush hpv hrt hrv
    humira hydrocortisone hypermobility hypertension hypertrophy hypothyroid hyrox ibs ibuprofen
    illness immunisation immunization immunotherapy imodium indigestion infection inflammation
    injection injury inr invisalign iron_deficiency iron_tablets ironman iud ivf jab jaundice
    jogging joint_pain kcal kegel keto kettlebell kidney_stone knee knee_pain lab_results
    lactation lansoprazole lat_pulldown lateral_raise laxative ldl leg_curl leg_press lemsip
    lexapro ligament lightheaded lipid_panel lipitor long_run loratadine low_carb low_iron
    low_mood lower_back lower_body lunge lupus lymph macros malignant medical medical_history
    medicine meditate meditation melanoma melatonin meniscus menopause menstrual mental_wellbeing
    methotrexate mindfulness minoxidil miralax mirena mirtazapine mmr montelukast mood_log
    mood_swings morning_sickness motrin mounjaro mouthguard mucus multivitamin muscle muscle_pain
    myfitnesspal naproxen nasal_spray nausea nauseous nebuliser neck_pain neurologist neurology
    nhs nicotine night_guard night_sweats nosebleed numbness nurofen nutrition nutritionist ob_gyn
    obgyn ocd oestrogen ohp ointment omeprazole oncologist oncology orthopaedic orthopedic
    orthotics osteo osteoporosis outpatient overhead_press ovulation ozempic pacemaker pain
    pain_killer pain_level painkiller palpitations pap_smear paracetamol pcos pcp peak_flow
    peloton pelvic penicillin perimenopause period_pain period_started personal_trainer phlegm
    physician physio_appt pill pill_box placenta plantar pms pneumonia podiatrist poor_sleep
    post_op postnatal postpartum pre_op prediabetes prednisolone prednisone pregnancy pregnant
    prenatal press_up probiotic progesterone propranolol prostate protein_shake prozac psa
    psoriasis psychologist ptsd pull_up pulled_muscle pullup push_up pushup queasy radiotherapy
    ramipril rash rdl recovery_run reflux rehab rem_sleep repeat_prescription reps resistance_band
    rest_day resting_heart resting_hr rheumatologist ritalin rosacea rotator rpe rsv runny_nose
    salbutamol sciatica scoliosis seizure self_esteem semaglutide shin_splints shingles
    shoulder_pain sick_note sinus sinusitis sit_up sleep sleep_apnea sleep_hygiene sleep_study
    sleeping_pill slept slipped_disc smear sober sobriety sore sore_back spin_class spironolactone
    split_squat sprain sprained ssri stent step_count steroid stomach stomach_ache stomach_pain
    stomachache stop_smoking strava strength_training strep stretching sumatriptan sun_salutation
    superset supplement surgeon surgery swelling swollen synthroid systolic tamoxifen teeth
    teething tempo_run tendon tendonitis testosterone tetanus therapy thought_record throat
    thyroid tingling tinnitus tmj tonsil tonsillitis tooth tooth_pain toothache training_run
    tramadol treadmill tretinoin triathlon tricep triglycerides trimester tsh tummy_ache tumor
    tumour tylenol ulcer upper_body urgent_care urine urologist uti vaccination vaccine varifocal
    vasectomy venlafaxine ventolin verruca vertigo vinyasa vitamin vitamin_d vo2 voltaren vomit
    vyvanse wall_sit warfarin water_intake wegovy weigh_in weight_gain weight_log weightlifting
    wellbutrin wheeze whooping_cough wisdom_teeth wod wound xanax zoloft zumba zyrtec`,
  typical: `
    10k 5k abs aching aerobics ambulance antibodies anxious appetite arm atorvastatin bandage
    bedtime_routine belly bladder blood blurry bouldering braces breast breath breathe breathing
    bruise bruised burnout caffeine calcium calf calves capsule carbs cardiac catastrophising
    cavity checkups chest cholesterol_level chronic cigarette clot complexion congestion
    consultant_appt contractions cool_down core_work counsellor counselor cramping crash_diet
    curls cycling deficiency depressed diagnosed digestion disease doc_appt dr drowsiness drowsy
    earwax elbow exercises exhale exhausted eyesight faint feverish fiber fibre fillings fitbit
    flexibility floss garmin glands gluten groggy gums gut gym_bag gynaecologist gynecologist
    hangover heal healing health_goals healthy heartbeat heel hip hormones hurt hydrate hydrated
    hydration ill immune inflamed inhale injured insole intake intolerance intrusive itch itching
    itchy jog joints kidney lactose laps lbs lengths less_sugar limp limping lisinopril liver
    lumbar lump lung magnesium massage medic mobility molar mole mole_check mood nap neck
    nerve_pain no_alcohol no_sugar numb nurse ob obese omega overweight painful patient pee
    percentile period pharmacy phobia physical physio_exercises pimples plank pollen poo posture
    protein puffs puffy pulse recheck recovery_time referral refill relapse relaxation remedy
    rescan retest rowing rumination runner running scan scar screening sedentary self_care shin
    shoulder sick sickness skin skipped_meals sleeping sleepless sleepy smoking sneeze sneezing
    snoring soreness specialist spine sprints stamina stiff stiffness stitches stool stress
    stressed stretch sunburn sweats swim syndrome tablets thigh_pain tingle tiredness toe
    treatment tremor tummy twinge unwell unwind vape vaping vein viral virus vision vit vomiting
    waist warm_up weigh weighed weight wellbeing wellness wheezing woke woke_at workouts wrist
    zinc zone_2`,
  weak: `
    alcohol appointment appt bedtime bench body booster borderline crown curl daily dairy dips
    discharge drops ear energy eye feeds feel feet felt filling flare foot glasses head heart high
    ice incline interval iron joint km latch leg lenses lifting low mild miles normal nose pace
    panic pb quad ran recovery rest results rows run session sets severe spots spotting steps
    stitch strength stroke sugar_free tablet temp temperature tempo tight tired tongue training
    triggers walk walking ward water withdrawal worse`,
  patterns: [
    // A dose or a measurement.
    [
      'specific',
      /\b\d+ ?(?:mg|mcg|iu|bpm|mmhg|mmol|cals?|steps)\b|\b1\d\d\/[5-9]\d\b|\b(?:once|twice|\dx|times) (?:a day|daily)/i,
    ],
    // Sets, a timed distance or a weight.
    [
      'typical',
      /\b[1-5] ?x ?\d{1,2}\b|\b\d+(?:\.\d+)? ?(?:km?|mi|miles),? (?:in )?\d+|\b\d{2,3}(?:\.\d)? ?kg\b/i,
    ],
    // The suffix of a drug, a condition or a procedure.
    [
      'specific',
      /[a-z]{2}(?:[aio]pril|sartan|olol|statin|azole|cillin|mycin|cycline|oxetine|azepam|dipine|triptan|oxacin|[iu]mab|glutide|profen|[ai]sone|itis|ectomy|oscopy|plasty|algia|a?emia)\b/i,
    ],
  ],
};
