import { Refusal } from "@drumside/domain/changes/Refusal.js";

const MAX_OPEN_QUESTIONS = 100;

export const SKIPPED_CODE = "skipped";

/** `{value: label}` as a question's options. */
export const listOptions = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

const normalizeId = (id) => id.toLowerCase().replace(/[\s_]+/g, " ");

const indexAnswers = (answers) =>
  new Map(Object.entries(answers).map(([id, text]) => [normalizeId(id), text]));

/**
 * What one file leaves open. A question is `{message, options}`, and may have:
 *
 * - `answer`: its default, which the user can change
 * - `input`: `{label, id, kind}`, if the answer may be typed, or be a record of `kind`
 * - `group`: the prefix of the id `GROUP.all`, which answers every question of the group
 */
export class Questions {
  #questionsById = new Map();
  #openCount = 0;
  #defaults = new Map();

  constructor(answers) {
    this.answers = indexAnswers(answers);
  }

  /** Remembered or preset answers. One that no longer fits is ignored. */
  setDefaults(answers) {
    this.#defaults = indexAnswers(answers);
  }

  findAnswer(id) {
    const key = normalizeId(id);
    return this.answers.get(key) ?? this.#defaults.get(key);
  }

  listAnswerValues() {
    return [...this.answers.values(), ...this.#defaults.values()];
  }

  /** A choice for the whole file, which an answer under `columnId` overrides. */
  askForFile(id, columnId, buildQuestion) {
    return this.ask(this.findAnswer(columnId) ? columnId : id, buildQuestion);
  }

  /** Returns the answer, or undefined. `buildQuestion()` runs once for each id. */
  ask(id, buildQuestion) {
    const key = normalizeId(id);
    if (this.#questionsById.has(key)) {
      return this.#questionsById.get(key).answer;
    }
    const question = { ...buildQuestion(), id };
    const answer = this.#resolveAnswer(question);
    if (answer !== undefined || ++this.#openCount <= MAX_OPEN_QUESTIONS) {
      this.#questionsById.set(key, { ...question, answer });
    }
    return answer;
  }

  /**
   * Asks about a value that only some rows have. Throws a Refusal for the row
   * unless there is an answer other than "skip".
   */
  askAboutValue(group, text, buildQuestion) {
    const id = `${group}:${text}`;
    const answer = this.ask(id, () => {
      const { options, skipLabel = "Skip its rows", ...rest } = buildQuestion();
      const skip = { value: "skip", label: skipLabel };
      return { ...rest, group, options: [...options, skip] };
    });
    if (answer !== undefined && answer !== "skip") return answer;
    const { problem } =
      this.#questionsById.get(normalizeId(id)) ?? buildQuestion();
    throw new Refusal(answer ? SKIPPED_CODE : "unanswered", problem);
  }

  #resolveAnswer({ id, options, input, group, answer }) {
    const values = options.map(({ value }) => value);
    const isValid = (value) =>
      value !== undefined && (values.includes(value) || (input && !input.id));
    const givenAnswer = this.answers.get(normalizeId(id));
    if (givenAnswer !== undefined && !isValid(givenAnswer)) {
      const message = `The answer to ${id} must be one of: ${values.join(", ")}.`;
      throw new Refusal("invalid_answer", message);
    }
    const groupAnswer = group && this.findAnswer(`${group}.all`);
    return [this.findAnswer(id), answer, groupAnswer].find(isValid);
  }

  listQuestions() {
    return [...this.#questionsById.values()];
  }

  listUnanswered() {
    return this.listQuestions().filter(({ answer }) => answer === undefined);
  }
}
