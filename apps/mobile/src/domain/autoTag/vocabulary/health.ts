import type { TopicVocabulary } from './topicVocabulary';

export const HEALTH_VOCABULARY: TopicVocabulary = {
  aliases: ['fitness', 'medical', 'wellbeing', 'wellness', 'exercise'],
  decisive: `
    amoxicillin antibiotic antidepressant arthritis asthma back_pain bench_press biopsy
    blood_pressure blood_sugar blood_test blood_work bloodwork cardio cardiologist cbt check_up
    checkup chemo chemotherapy chiropractor cholesterol colonoscopy couch_to crossfit deadlift
    dentist dermatologist diabetes diagnosis doctor eczema eye_exam eye_test flu_jab flu_shot
    food_diary gp gym hba1c heart_rate hiit hygienist inhaler insomnia insulin
    intermittent_fasting leg_day levothyroxine lose_weight mammogram marathon medication meds
    mental_health metformin midwife migraine mri optician optometrist orthodontist osteopath
    paediatrician panic_attack parkrun pediatrician physical_therapy physio physiotherapist
    physiotherapy pilates prescription psychiatrist pull_day push_day quit_smoking root_canal
    sertraline side_effect sleep_log smear_test sore_throat squat statin symptom symptom_diary
    therapist therapy_session training_plan ultrasound weight_loss wisdom_tooth workout x_ray yoga`,
  typical: `
    10k 5k a_e abs ache achilles acne acupuncture adhd advil allergic allergy anaemia anemia ankle
    antihistamine anxiety anxious aspirin atorvastatin b12 bandage barbell bicep blister bloating
    bloods bmi body_fat booster bouldering bp breastfeeding breathing breathless bruise burnout
    burpee caffeine calf calorie calpol capsule clinic constipation contact_lens contraception
    contractions cool_down core_work cough counseling counselling counsellor counselor covid cramp
    creatine crunches crutches ct_scan cycling depression diarrhea diarrhoea diet dietitian dips
    dizziness dizzy dosage dose dr dumbbell easy_run ecg ekg elliptical epipen exercise eye_drops
    fasting fatigue ferritin fever fitbit fitness flare flare_up floss flu foam_roll folic
    fracture garmin glucose glute gums gynaecologist gynecologist hamstring hay_fever headache
    health healthy hearing_aid heartburn hospital hrt hrv hydrate hypertension ibs ibuprofen
    illness infection inflammation injury interval itchy ivf jab jog jogging kcal keto kettlebell
    knee lat_pulldown lbs ldl less_sugar ligament lisinopril long_run low_carb low_mood lower_back
    lunge macros magnesium massage medical medicine meditate meditation melatonin menopause
    mindfulness mobility molar muscle naproxen nausea neurologist nhs nicotine numb numbness nurse
    nutrition nutritionist obgyn ocd ointment omega omeprazole oncologist overhead_press ovulation
    pain palpitations paracetamol pb peloton personal_trainer pharmacy pill plank plantar pms
    podiatrist posture prednisone pregnancy pregnant prenatal probiotic psoriasis psychologist
    ptsd pull_up pullup pulse push_up pushup quad rash rdl referral reflux rehab reps rest_day
    rotator rowing sciatica self_care shin shoulder sick sinus sit_up sleep slept smoking sober
    sore specialist spin_class spine sprain steroid stiff stiffness stitches stomach strava
    stretch stretching supplement surgeon surgery swelling swim swollen tablets teeth tempo tendon
    tendonitis therapy throat thyroid tingling tooth treadmill triathlon tricep trimester tylenol
    urgent_care urologist uti vaccination vaccine vertigo vitamin vo2 vomiting waist warm_up weigh
    weigh_in wellbeing wheezing woke_at wound zone_2`,
  weak: `
    alcohol appointment appt arm bedtime bench blood body carbs chest curl daily drops ear energy
    eye feel felt filling foot heart hip hurt hurts iron km laps leg mood nap neck nose pace
    period protein ran recovery rest run running scan sets skin steps strength stress sugar_free
    tablet temperature tight tired training walk water weight woke worse wrist`,
  pattern:
    /\b\d+ ?(?:mg|mcg|iu|bpm|mmhg)\b|\b[1-5] ?x ?\d{1,2}\b|\b1\d\d\/\d\d\b|\b\d+(?:\.\d+)? ?(?:km|mi|miles),? (?:in )?\d+/gi,
};
