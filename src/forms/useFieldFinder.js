// Brings a form's field into view.
import {useEffect, useRef, useState} from 'react';

const LABEL_ROOM = 40;

/**
 * `inputs` is for the TextInputs by name, and `scrollRef` for their ScrollView.
 * `showField(name)` takes effect once the render that it comes with is laid out.
 */
export const useFieldFinder = firstName => {
  const [inputs] = useState({});
  const scrollRef = useRef(null);
  const [wanted, setWanted] = useState({name: firstName, takesFocus: true});

  useEffect(() => {
    const frame = requestAnimationFrame(() => {
      const input = inputs[wanted.name];
      if (wanted.takesFocus) {
        input?.focus();
      }
      // At the top, its error shows even over a keyboard; focus shows just the field.
      input?.measureLayout(scrollRef.current.getInnerViewRef(), (x, y) =>
        scrollRef.current?.scrollTo({y: y - LABEL_ROOM}),
      );
    });
    return () => cancelAnimationFrame(frame);
  }, [inputs, wanted]);

  const showField = (name, {takesFocus = true} = {}) =>
    setWanted({name, takesFocus});

  return {inputs, scrollRef, showField};
};
