/** The magnetic declination of the default site in October 2027. */
export const BOULDER_DECLINATION_DEG = 7.59;

export const MOONLIT_EVENING = {
  now: "2027-10-07T21:00:00-06:00",
  moon: { azDeg: 202.84, altDeg: 22.42 },
};

export const MOONLESS_NIGHT = {
  now: "2027-10-08T02:00:00-06:00",
  capella: { azDeg: 63.91, altDeg: 54.87 },
};
