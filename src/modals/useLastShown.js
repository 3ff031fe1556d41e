import {useState} from 'react';

/** `value`, or the one before while it is null: a modal keeps its text as it leaves. */
export const useLastShown = value => {
  const [last, setLast] = useState(value);
  if (value && value !== last) {
    setLast(value);
  }
  return value ?? last;
};
