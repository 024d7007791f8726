export const elevation = {
  floating: { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)' },
} as const;
