import _ from "lodash";
import { fillTemplate, truncateText } from "./cells/cellText.js";
import TEMPLATES from "./questions.json" with { type: "json" };
import { SKIPPED_CODE, throwRefusal } from "./refusals.js";

const MAX_OPEN_QUESTIONS = 100;

const normalizeId = (id) => id.toLowerCase().replace(/[\s_]+/g, " ");

const indexAnswers = (answers) =>
  new Map(Object.entries(answers).map(([id, text]) => [normalizeId(id), text]));

/** `options` is `{value: label}`, or already a list of `{value, label}`. */
const listOptions = (options) =>
  _.isArray(options)
    ? options
    : _.map(options, (label, value) => ({ value, label }));

function buildQuestion(id, template, parameters, { options, ...properties }) {
  const fill = (text) =>
    fillTemplate(text, (name) => truncateText(`${_.get(parameters, name)}`));
  const problem = template.problem && fill(template.problem);
  const labels = _.mapValues(template.options, fill);
  if (problem) labels.skip = "Skip its rows";
  return {
    id,
    message: fill(template.message),
    options: [...listOptions(options), ...listOptions(labels)],
    ...(problem && { problem, group: id.split(":")[0] }),
    ..._.pick(template, ["answer", "input"]),
    ...properties,
  };
}

/**
 * What one file leaves open. A template in questions.json has a `message`, and may have:
 *
 * - `id`, if that is not its name, and a `columnId` whose answer overrides that of `id`
 * - `options` as `{value: label}`, and a default `answer`
 * - `input`: `{label, id, kind}`, if the answer may be typed, or be a record of `kind`
 * - `problem`: it is about one value, and refuses that value's rows while it is open.
 *   Its id is `GROUP:TEXT`, and `GROUP.all` answers the whole group
 */
export class Questions {
  /** The header of each field's column, which a template names as `{headers.FIELD}`. */
  headers = {};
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

  /** Returns the answer, if any. `parameters` fill the template, and `properties` extend it. */
  ask(name, parameters = {}, properties = {}) {
    const template = { id: name, ...TEMPLATES[name] };
    const fillId = (text = "") => fillTemplate(text, (key) => parameters[key]);
    const ownId = fillId(template.columnId);
    const id = this.findAnswer(ownId) ? ownId : fillId(template.id);
    const about = { headers: this.headers, ...parameters };
    const { answer, problem } =
      this.#questionsById.get(normalizeId(id)) ??
      this.#addQuestion(buildQuestion(id, template, about, properties));
    if (!problem || (answer !== undefined && answer !== "skip")) return answer;
    return throwRefusal(problem, answer ? SKIPPED_CODE : "unanswered");
  }

  #addQuestion(question) {
    const { id, options, input, group, answer } = question;
    const values = _.map(options, "value");
    const isValid = (value) =>
      value !== undefined && (values.includes(value) || (input && !input.id));
    const givenAnswer = this.answers.get(normalizeId(id));
    if (givenAnswer !== undefined && !isValid(givenAnswer)) {
      const message = `The answer to ${id} must be one of: ${values.join(", ")}.`;
      throwRefusal(message, "invalid_answer");
    }
    const groupAnswer = group && this.findAnswer(`${group}.all`);
    question.answer = [this.findAnswer(id), answer, groupAnswer].find(isValid);
    if (question.answer || ++this.#openCount <= MAX_OPEN_QUESTIONS) {
      this.#questionsById.set(normalizeId(id), question);
    }
    return question;
  }

  listQuestions() {
    return [...this.#questionsById.values()];
  }

  listUnanswered() {
    return this.listQuestions().filter(({ answer }) => answer === undefined);
  }
}
