/** One file's import of another. Both paths start at the project's root. */
export interface Import {
  from: string;
  to: string;
}

/**
 * The rings among the entries of any one folder, each as the imports that close it. A subfolder
 * counts as a whole, so `a/one.ts → b/two.ts` and `b/three.ts → a/four.ts` make a ring.
 */
export function findRings(imports: Import[]): Import[][] {
  const graph = new Map<string, Map<string, Import>>();
  for (const each of imports) {
    const { from, to } = betweenSiblings(each);
    graph.set(from, (graph.get(from) ?? new Map<string, Import>()).set(to, each));
  }

  const rings: Import[][] = [];
  const finished = new Set<string>();
  function visit(entry: string, trail: { entry: string; leftBy: Import }[]): void {
    const start = trail.findIndex((step) => step.entry === entry);
    if (start >= 0) rings.push(trail.slice(start).map((step) => step.leftBy));
    if (start >= 0 || finished.has(entry)) return;
    for (const [next, leftBy] of graph.get(entry) ?? []) visit(next, [...trail, { entry, leftBy }]);
    finished.add(entry);
  }
  for (const entry of graph.keys()) visit(entry, []);
  return rings;
}

/** Cuts both paths just after the first name in which they differ. */
function betweenSiblings(link: Import): Import {
  const [from, to] = [link.from.split('/'), link.to.split('/')];
  const length = from.findIndex((name, index) => name !== to[index]) + 1;
  return { from: from.slice(0, length).join('/'), to: to.slice(0, length).join('/') };
}
