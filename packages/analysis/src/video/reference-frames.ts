/**
 * The most frames in a row that no other frame is built from, given the frames' times in the order
 * in which they are stored. Those are B-frames, which are stored after a frame that is shown later.
 */
export function longestUnreferencedRun(storedTimes: number[]): number {
  const runs: number[][] = [];
  let latest = -Infinity;
  for (const time of storedTimes) {
    if (time > latest) runs.push([]);
    else runs.at(-1)?.push(time);
    latest = Math.max(latest, time);
  }
  const longest = Math.max(...runs.map((run) => run.length));
  // In a pyramid the middle B-frame is stored first, and its neighbours are built from it.
  const isPyramid = runs.some(([first = 0, second = Infinity]) => first > second);
  return isPyramid ? Math.floor(longest / 2) : longest;
}
