const BACK_TIP = "Ask someone, or prop up the phone and set the timer.";
const INNER_ARM_POSE =
  "Hold the arm straight with the palm to the camera, from shoulder to fingertips.";
const OUTER_ARM_POSE =
  "Hold the arm straight with the back of the hand to the camera, from shoulder to fingertips.";

export const ZONE_SUGGESTION_TEXT = {
  face: {
    name: "Face and neck",
    pose: "Look straight ahead, with your hair back and no glasses or makeup.",
  },
  nape: { name: "Back of neck", pose: `Lift your hair clear of your neck and ears. ${BACK_TIP}` },
  chest: {
    name: "Chest",
    pose: "Stand straight with your arms at your sides. Include both shoulders.",
  },
  abdomen: {
    name: "Abdomen",
    pose: "Stand straight and relaxed. Include everything from ribs to hips.",
  },
  upperBack: {
    name: "Upper back",
    pose: `Stand straight with your arms at your sides. ${BACK_TIP}`,
  },
  lowerBack: {
    name: "Lower back",
    pose: `Stand straight, with your arms a little apart. ${BACK_TIP}`,
  },
  leftInnerArm: { name: "Left inner arm", pose: INNER_ARM_POSE },
  leftOuterArm: { name: "Left outer arm", pose: OUTER_ARM_POSE },
  rightInnerArm: { name: "Right inner arm", pose: INNER_ARM_POSE },
  rightOuterArm: { name: "Right outer arm", pose: OUTER_ARM_POSE },
  frontThighs: {
    name: "Front of thighs",
    pose: "Stand with your feet a little apart. Include both knees.",
  },
  backThighs: { name: "Back of thighs", pose: `Stand with your feet a little apart. ${BACK_TIP}` },
  shins: { name: "Shins and feet", pose: "Stand barefoot. Include everything from knees to toes." },
  calves: {
    name: "Calves and heels",
    pose: `Stand barefoot, with your feet a little apart. ${BACK_TIP}`,
  },
  soles: {
    name: "Soles",
    pose: "Sit with your legs straight and your soles to the camera, and set the timer.",
  },
} as const;
