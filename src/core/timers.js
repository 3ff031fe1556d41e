// Time for measuring waits. Unlike Date.now(), it does not jump when the phone sets its clock.

export const steadyNow = () => (globalThis.performance ?? Date).now();
