/** The Inchling mark: an inchworm arching over ruler ticks. The app and its icons share it. */
export const MARK = {
  size: 120,
  body: {
    path: 'M16 76H27C41 76 38 34 55 34C72 34 67 76 81 76C90 76 94 68 96 58',
    strokeWidth: 15,
  },
  head: { cx: 97, cy: 51, r: 12.5 },
  antennae: { path: 'M93 40Q92 33 88 30M101 40Q103 33 107 31', strokeWidth: 2.6 },
  smile: { path: 'M94 55.5Q98 59 102 55.5', strokeWidth: 1.8 },
  /** The eyes, then the plotted points that make the arch a growth curve. */
  dots: [
    { cx: 93.5, cy: 49, r: 1.9 },
    { cx: 102.5, cy: 49, r: 1.9 },
    { cx: 21, cy: 76, r: 2.4 },
    { cx: 36.4, cy: 65, r: 2.4 },
    { cx: 42.6, cy: 46.5, r: 2.4 },
    { cx: 55, cy: 34, r: 2.4 },
    { cx: 66.9, cy: 46.5, r: 2.4 },
    { cx: 71.9, cy: 65, r: 2.4 },
  ],
  ruler: {
    path: 'M11 101V89H109V101M23.25 89v6M35.5 89v9M47.75 89v6M60 89v12M72.25 89v6M84.5 89v9M96.75 89v6',
    strokeWidth: 2.8,
  },
} as const;
