import { z } from 'zod';

const EMPHASIS_MARK = '**';

const comparisonRowSchema = z.object({
  label: z.string(),
  nightCount: z.int().min(1),
  valueText: z.string(),
  /** The length of the bar. */
  fraction: z.number().min(0).max(1),
  tone: z.enum(['better', 'worse', 'neutral']),
});

export const replySchema = z.object({
  /** The first one answers the question. Text between two `**` marks is emphasized. */
  paragraphs: z.array(z.string()),
  /** Shown after the first paragraph. Empty when the reply compares nothing. */
  comparison: z.array(comparisonRowSchema),
});

export type ComparisonRow = z.infer<typeof comparisonRowSchema>;
export type Reply = z.infer<typeof replySchema>;

export function emphasize(text: string | number): string {
  return `${EMPHASIS_MARK}${text}${EMPHASIS_MARK}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function splitEmphasis(paragraph: string): { text: string; isEmphasized: boolean }[] {
  return paragraph.split(EMPHASIS_MARK).map((text, index) => ({
    text,
    isEmphasized: index % 2 === 1,
  }));
}

/** The paragraphs of `reply` without emphasis marks. */
export function toPlainText({ paragraphs }: Pick<Reply, 'paragraphs'>): string {
  return paragraphs.join(' ').replaceAll(EMPHASIS_MARK, '');
}
