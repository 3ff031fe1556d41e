// Asks a recorder each question once. A failure is not remembered.

/** `ask(key)` gives a promise. Without a key there is only the one answer. `forget(key)` has it asked again. */
export const onceEach = ask => {
  const answers = new Map();
  const once = key => {
    if (!answers.has(key)) {
      const answer = ask(key);
      answers.set(key, answer);
      answer.catch(() => answers.delete(key));
    }
    return answers.get(key);
  };
  return Object.assign(once, {forget: key => answers.delete(key)});
};
