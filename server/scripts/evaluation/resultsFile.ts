import { z } from 'zod';

const goalCountSchema = z
  .string()
  .regex(/^\d{1,3}$/, 'expected a goal count')
  .transform(Number);
const flagSchema = z.stringbool();

const resultRowSchema = z.object({
  date: z.iso.date(),
  competition: z.string().min(1),
  home: z.string().min(1),
  away: z.string().min(1),
  home_goals: goalCountSchema,
  away_goals: goalCountSchema,
  is_neutral_venue: flagSchema,
  burn_in: flagSchema,
});

export type ResultRow = z.output<typeof resultRowSchema>;

function splitFields(line: string): string[] {
  return line.split(',').map(field => field.trim());
}

/** Parses a CSV file without quoted fields, and returns its rows in date order. Other columns are ignored. */
export function parseResultsFile(text: string): ResultRow[] {
  const [headerLine = '', ...lines] = text.split('\n');
  const columnNames = splitFields(headerLine);
  const missingNames = Object.keys(resultRowSchema.shape).filter(name => !columnNames.includes(name));
  if (missingNames.length > 0) {
    throw new Error(`line 1: missing columns: ${missingNames.join(', ')}`);
  }

  const rows = lines.flatMap((line, lineIndex) => {
    if (line.trim() === '') {
      return [];
    }
    const fields = splitFields(line);
    const parsed = resultRowSchema.safeParse(
      Object.fromEntries(columnNames.map((name, index) => [name, fields[index]])),
    );
    if (!parsed.success) {
      const problems = parsed.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
      throw new Error(`line ${lineIndex + 2}: ${problems.join('; ')}`);
    }
    return [parsed.data];
  });
  return rows.toSorted((first, second) => first.date.localeCompare(second.date));
}
