// Asks a recorder each question once. A failure is not remembered.

/** `ask(key)` gives a promise. Without a key there is only the one answer. */
export const onceEach = ask => {
  const answers = new Map();
  return key => {
    if (!answers.has(key)) {
      const answer = ask(key);
      answers.set(key, answer);
      answer.catch(() => answers.delete(key));
    }
    return answers.get(key);
  };
};
