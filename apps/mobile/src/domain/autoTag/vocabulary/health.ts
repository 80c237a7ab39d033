import type { TopicVocabulary } from './topicVocabulary';

export const HEALTH_VOCABULARY: TopicVocabulary = {
  aliases: ['fitness', 'medical', 'wellbeing', 'wellness', 'exercise'],
  decisive: `
    doctor dentist gp physio physiotherapy physiotherapist physical_therapy therapist psychiatrist
    dermatologist cardiologist paediatrician pediatrician optician optometrist orthodontist
    hygienist chiropractor osteopath midwife prescription medication meds symptom diagnosis
    blood_pressure blood_test blood_work bloodwork blood_sugar cholesterol hba1c migraine asthma
    diabetes eczema arthritis insomnia antibiotic amoxicillin metformin sertraline statin
    levothyroxine insulin inhaler mri ultrasound x_ray colonoscopy mammogram biopsy flu_jab
    flu_shot checkup check_up eye_test eye_exam workout gym deadlift squat bench_press cardio hiit
    pilates yoga crossfit marathon parkrun leg_day push_day pull_day weight_loss mental_health
    panic_attack sleep_log side_effect heart_rate back_pain cbt`,
  typical: `
    health healthy medical medicine hospital clinic nurse surgeon surgery nhs pharmacy referral
    specialist therapy counselling counseling rehab dose dosage pill capsule ointment ibuprofen
    paracetamol tylenol advil calpol aspirin antihistamine vitamin supplement magnesium creatine
    omega vaccine vaccination jab booster allergy allergic pain ache headache sore swelling
    swollen fever cough nausea dizzy dizziness fatigue rash itchy cramp bloating reflux infection
    injury sprain fracture inflammation flu covid sick illness thyroid ferritin glucose ldl bp
    pulse pregnant pregnancy trimester prenatal ovulation anxiety anxious depression meditation
    meditate mindfulness breathing sleep slept fitness exercise jog jogging treadmill swim reps
    lunge plank push_up pushup pull_up pullup burpee dumbbell kettlebell barbell stretch
    stretching mobility warm_up cool_down rest_day long_run easy_run tempo interval 5k 10k
    hamstring glute quad calf bicep tricep abs knee ankle shoulder spine lower_back muscle throat
    stomach tooth teeth molar gums floss calorie kcal macros diet fasting nutrition bmi weigh
    weigh_in caffeine sober smoking nicotine wellbeing dr`,
  weak: `
    appointment appt run running ran walk steps pace training weight protein carbs water alcohol
    mood stress tired energy rest recovery blood heart chest neck hip skin eye body period
    temperature tablet scan bench curl sets strength laps bedtime nap woke filling iron`,
  pattern: /\b\d+ ?(?:mg|mcg|iu|bpm|mmhg)\b|\b[1-5] ?x ?\d{1,2}\b|\b1\d\d\/\d\d\b/gi,
};
