import { formatValue, isDeadlift, type FileExercise, type ImportQuery } from '@chalkline/shared';

import { guessVariant, mayBeDeadlift, variantNamedIn } from './guess-variant';
import { badFile } from './problems';
import { cellOf, cellsOf, type Row } from './rows';

/** Both are far past any real export, and cap the size of the answer. */
const MAX_EXERCISES = 2000;
const MAX_NAME_LENGTH = 120;

export type ExerciseOptions = Pick<ImportQuery, 'variants' | 'choices'>;

/** A file's exercises in the order that they first appear, each with what it comes in as. */
export class Exercises {
  private readonly byName = new Map<string, FileExercise>();
  /** The same few cells come again and again, and reading a name from them is slow. */
  private readonly byCells = new Map<string, FileExercise>();

  constructor(private readonly options: ExerciseOptions) {}

  get all(): FileExercise[] {
    return [...this.byName.values()];
  }

  of(row: Row): FileExercise {
    const { exercise, qualifier, kind } = row.header.columns;
    const cells = [...exercise, ...qualifier, ...kind].map((index) => row.cells[index]).join('\n');
    const found = this.byCells.get(cells) ?? this.namedBy(row);
    this.byCells.set(cells, found);
    return found;
  }

  private namedBy(row: Row): FileExercise {
    const name = readName(row);
    const key = name.toLowerCase();
    const exercise = this.byName.get(key) ?? this.create(name, row.header.isOwnExport);
    this.byName.set(key, exercise);
    return exercise;
  }

  private create(name: string, isOwnExport: boolean): FileExercise {
    const place = this.byName.size;
    if (place === MAX_EXERCISES) {
      throw badFile(`The file names over ${formatValue(MAX_EXERCISES)} different exercises.`);
    }
    const { variants = isOwnExport, choices } = this.options;
    const guess = guessVariant(name);
    const byDefault = guess && (variants || isDeadlift(guess)) ? guess : null;
    const chosen = choices?.get(place);
    const variant = chosen === undefined ? byDefault : chosen;
    return { name, setCount: 0, mayBeDeadlift: mayBeDeadlift(name), variant };
  }
}

/** Such as "Deadlift (Sumo)", where a sheet keeps the stance in a column of its own. */
function readName(row: Row): string {
  const qualifiers = [...cellsOf(row, 'qualifier'), ...cellsOf(row, 'kind').filter(variantNamedIn)];
  const parts = [cellOf(row, 'exercise'), ...qualifiers.map((word) => `(${word.trim()})`)];
  const name = parts.join(' ').slice(0, MAX_NAME_LENGTH).normalize();
  return name.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim() || '(No name)';
}
