export const FOG_NEAR_M = 130;
export const FOG_FAR_M = 1400;
