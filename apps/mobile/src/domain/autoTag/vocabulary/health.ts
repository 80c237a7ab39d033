import type { TopicVocabulary } from './topicVocabulary';

export const HEALTH_VOCABULARY: TopicVocabulary = {
  aliases: ['fitness', 'medical', 'wellbeing', 'wellness', 'exercise'],
  decisive: `
    amoxicillin antibiotic antidepressant arthritis asthma back_pain bench_press biopsy
    blood_pressure blood_results blood_sugar blood_test blood_work bloodwork cardio cardiologist
    cbt check_up checkup chemo chemotherapy chiropractor cholesterol colonoscopy couch_to crossfit
    deadlift dentist dermatologist diabetes diagnosis doctor eczema eye_exam eye_test flu_jab
    flu_shot food_diary gp gym hba1c heart_rate hiit hygienist inhaler insomnia insulin
    intermittent_fasting leg_day levothyroxine lose_weight mammogram marathon medication meds
    mental_health metformin midwife migraine mri optician optometrist orthodontist osteopath
    paediatrician panic_attack parkrun pediatrician physical_therapy physio physiotherapist
    physiotherapy pilates prescription psychiatrist pull_day push_day quit_smoking root_canal
    sertraline side_effect sleep_log smear_test sore_throat squat statin symptom symptom_diary
    test_results therapist therapy_session training_plan ultrasound week_scan weight_loss
    wisdom_tooth workout x_ray yoga`,
  typical: `
    10k 5k abs ache achilles acne acupuncture adhd advil allergic allergy anaemia anemia ankle
    antihistamine anxiety anxious aspirin astigmatism atorvastatin b12 bandage barbell bicep
    bladder bleeding blister bloated bloating bloods bmi body_fat booster borderline bouldering
    bowel bp braces breastfeeding breathing breathless bruise burnout burpee caffeine calf calorie
    calpol cancer capsule catastrophising cavity celiac chest_pain clinic coeliac cold_sore
    concussion constipation contact_lens contraception contractions cool_down core_work cough
    counseling counselling counsellor counselor covid cramp cravings creatine crown crunches
    crutches ct_scan cycling dairy deficiency depression diarrhea diarrhoea diet dietitian dips
    dizziness dizzy dosage dose dr dumbbell easy_run ecg ekg elliptical epipen exercise eye_drops
    fasting fatigue feeds ferritin fever fitbit fitness flare flare_up floss flu foam_roll folic
    fracture garmin glasses glucose glute gluten gums gut gynaecologist gynecologist hamstring
    hay_fever headache health healthy hearing_aid heartburn hip_thrust hives hospital hrt hrv
    hydrate hypertension ibs ibuprofen illness incline infection inflammation injury interval
    intolerance intrusive itchy ivf jab jog jogging joint joints kcal keto kettlebell kidney knee
    lactose lat_pulldown latch lbs ldl lenses less_sugar lifting ligament lisinopril liver
    long_run low_carb low_mood lower_back lump lung lunge macros magnesium massage medical
    medicine meditate meditation melatonin menopause mindfulness mobility molar mole_check muscle
    naproxen nausea neurologist nhs nicotine numb numbness nurse nutrition nutritionist obgyn ocd
    ointment omega omeprazole oncologist overhead_press ovulation pain palpitations panic
    paracetamol pb peloton pelvic percentile personal_trainer pharmacy physio_exercises pill
    placenta plank plantar pms podiatrist post_op posture prednisone pregnancy pregnant prenatal
    probiotic psoriasis psychologist ptsd pull_up pullup pulse push_up pushup quad rash rdl
    recovery_time referral reflux rehab relapse reps rescan resistance_band rest_day retest
    rotator rowing rows rumination sciatica seizure self_care shin shoulder sick sinus sit_up
    sleep slept smoking sober sore specialist spin_class spine split_squat spotting sprain steroid
    stiff stiffness stitch stitches stomach strava stretch stretching stroke supplement surgeon
    surgery swelling swim swollen tablets teeth temp temperature tempo tendon tendonitis therapy
    throat thyroid tingling tooth treadmill triathlon tricep triggers trimester tumour tylenol
    urgent_care urologist uti vaccination vaccine varifocal vertigo vit vitamin vo2 vomiting waist
    warm_up weigh weigh_in wellbeing wheezing withdrawal woke_at wound zone_2`,
  weak: `
    alcohol appointment appt arm bedtime bench blood body carbs chest curl daily drops ear energy
    eye feel felt filling foot heart high hip hurt hurts iron km laps leg low mood nap neck normal
    nose pace period protein ran recovery rest results run running scan session sets skin steps
    strength stress sugar_free tablet tight tired training walk water weight woke worse wrist`,
  pattern:
    /\b\d+ ?(?:mg|mcg|iu|bpm|mmhg)\b|\b[1-5] ?x ?\d{1,2}\b|\b1\d\d\/\d\d\b|\b\d+(?:\.\d+)? ?(?:km|mi|miles),? (?:in )?\d+/gi,
};
