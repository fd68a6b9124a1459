const MULTIPLES = [1, 1.5, 2, 2.5];

export interface BodyweightStanding {
  /** The best estimated 1RM over bodyweight, to two decimals. */
  ratio: number;
  milestones: { multiple: number; reached: boolean }[];
  /** Null once every milestone is reached. */
  next: { multiple: number; toGoKg: number } | null;
}

/** Milestones are held against the rounded ratio, so that "2.00" never stands short of 2×. */
export function bodyweightStanding(bestKg: number, bodyweightKg: number): BodyweightStanding {
  const ratio = Math.round((bestKg * 100) / bodyweightKg) / 100;
  const milestones = MULTIPLES.map((multiple) => ({ multiple, reached: ratio >= multiple }));
  const next = milestones.find(({ reached }) => !reached);
  return {
    ratio,
    milestones,
    next: next ? { multiple: next.multiple, toGoKg: next.multiple * bodyweightKg - bestKg } : null,
  };
}
