/** Something that a log leaves open, and that only its rider knows. */
export type Question = {
  key: string;
  /** Names the cause, so that it also serves as a refusal where nobody can be asked. */
  text: string;
  options: {value: string; label: string}[];
  answer: string | undefined;
  /** No answer changes a figure, and the first option is the likeliest. */
  harmless?: boolean;
};

/** By each question's key. */
export type Answers = Record<string, string | undefined>;

/** Notes a question and gives the rider's answer, or the first option until there is one. */
export type Ask = <Value extends string>(
  question: Pick<Question, 'key' | 'text' | 'harmless'>,
  options: [value: Value, label: string][],
) => Value;

export const askInto =
  (questions: Question[], answers: Answers): Ask =>
  (question, pairs) => {
    const answer = pairs.find(
      ([value]) => value === answers[question.key],
    )?.[0];
    const options = pairs.map(([value, label]) => ({value, label}));
    questions.push({...question, options, answer});
    return answer ?? pairs[0][0];
  };

const LONGEST_QUOTE = 30;

export const quoted = (cell: string): string => {
  const text = cell.trim();
  return `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}”`;
};
