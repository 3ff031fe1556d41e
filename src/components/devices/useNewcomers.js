import {useEffect, useRef, useState} from 'react';

const recordsOf = list => [...list.devices, ...list.groups];

/** The devices, then the groups, that were last added to the list since it loaded. */
export const useNewcomers = list => {
  const before = useRef(list);
  const [newcomers, setNewcomers] = useState([]);

  useEffect(() => {
    const known = new Set(recordsOf(before.current).map(({id}) => id));
    const added = recordsOf(list).filter(({id}) => !known.has(id));
    before.current = list;
    if (known.size > 0 && added.length > 0) {
      setNewcomers(added);
    }
  }, [list]);

  return newcomers;
};
