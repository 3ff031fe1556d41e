import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {failureText} from '../../locales/failureText';
import {editList} from '../../store/devicesSlice';
import {showError} from '../ToastHost';

/** Gives `edit(list => list)`, which commits the change or shows why it could not. */
export const useListEdit = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return useCallback(
    change =>
      dispatch(editList(change)).catch(error =>
        showError(failureText(t, error)),
      ),
    [dispatch, t],
  );
};
