// Times have one fixed width, so they compare as text.
export const newestFirst = (timeField) => (a, b) => {
  const [first, second] = [a, b].map((each) => `${each[timeField] ?? ""}`);
  if (first === second) return a.id < b.id ? 1 : -1;
  return first < second ? 1 : -1;
};
