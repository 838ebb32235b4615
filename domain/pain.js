/** From this score on, pain is flagged to the care team. */
export const HIGH_PAIN = 7;

export const isHighPain = (pain) => pain >= HIGH_PAIN;
