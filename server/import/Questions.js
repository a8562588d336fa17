import { Refusal } from "@drumside/domain/changes/Refusal.js";

/** The ambiguities of one file. `answers` maps question ids to option values. */
export class Questions {
  #questionsById = new Map();

  constructor(answers) {
    this.answers = answers;
  }

  /**
   * Records `{id, message, options}` and returns the chosen option's value, or
   * undefined. A question with its own `answer` is settled unless overridden.
   */
  getAnswer(question) {
    const { id, options } = question;
    const answer = this.answers[id] ?? question.answer;
    if (this.#questionsById.has(id)) return answer;

    const values = options.map(({ value }) => value);
    if (answer !== undefined && !values.includes(answer)) {
      throw new Refusal(
        "invalid_answer",
        `The answer to ${id} must be one of: ${values.join(", ")}.`,
      );
    }
    this.#questionsById.set(id, { ...question, answer });
    return answer;
  }

  listQuestions() {
    return [...this.#questionsById.values()];
  }

  hasUnanswered() {
    return this.listQuestions().some(({ answer }) => answer === undefined);
  }
}
