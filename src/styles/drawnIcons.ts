/** Outlines on a 24-unit grid, for what Ionicons lacks. */
export const DRAWN_ICONS = {
  ruler:
    'M9.5 2.5h5a1.5 1.5 0 0 1 1.5 1.5v16a1.5 1.5 0 0 1-1.5 1.5h-5A1.5 1.5 0 0 1 8 20V4a1.5 1.5 0 0 1 1.5-1.5zM8 6h4M8 9h2.5M8 12h4M8 15h2.5M8 18h4',
  tape: 'M2.5 8a7.5 3.5 0 1 0 15 0a7.5 3.5 0 1 0-15 0M8.5 8h3M2.5 8v7.5c0 2 3.4 3.5 7.5 3.5h11.5v-7.5H10M17.5 8v3.5M6 16.2v2.2M10 15.5V19M14 16.7V19M18 15.5V19',
};
