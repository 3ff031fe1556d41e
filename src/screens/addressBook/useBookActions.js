// The steps of an upload and of a download, and the question that each waits on.
import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {isEmptyBook} from '../../addressBook/entries';
import {
  applyBook,
  downloadBook,
  previewBook,
  uploadList,
} from '../../store/addressBookSlice';
import {useForeground} from '../../hooks/useForeground';
import {showError, showSuccess} from '../../components/ToastHost';
import {bookErrorText} from '../../components/addressBook/bookErrorText';

const OUT_OF_REACH = ['unreachable', 'notAddressBook'];

/**
 * `question.kind` is 'mode', 'preview', 'bookChanged' or 'emptyList'. `busy` names
 * the action under way. `outage` is the error that keeps the server out of reach.
 */
export const useBookActions = offline => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [question, setQuestion] = useState(null);
  const [busy, setBusy] = useState(null);
  const [outage, setOutage] = useState(null);
  const [checking, setChecking] = useState(false);

  const report = useCallback(
    (error, {unasked = false} = {}) => {
      const isOutage = OUT_OF_REACH.includes(error.code);
      if (isOutage) {
        setOutage(error);
      }
      // The outage's own line may be scrolled away from the button just pressed.
      if (error.code !== 'superseded' && !(isOutage && unasked)) {
        showError(bookErrorText(t, error));
      }
    },
    [t],
  );

  const check = useCallback(async () => {
    setChecking(true);
    await dispatch(downloadBook()).then(
      () => setOutage(null),
      error => report(error, {unasked: true}),
    );
    setChecking(false);
  }, [dispatch, report]);

  const isFocused = useIsFocused();
  const inFront = useForeground();
  useEffect(() => {
    if (isFocused && inFront && !offline) {
      check();
    }
  }, [isFocused, inFront, offline, check]);

  const step = (name, work) => async argument => {
    setQuestion(null);
    setBusy(name);
    await work(argument).catch(report);
    setBusy(null);
  };

  const send = async agreedBook => {
    const {concern, book, isServerOld} = await dispatch(uploadList(agreedBook));
    if (concern) {
      setQuestion({kind: concern, book});
    } else if (isServerOld) {
      showError(t('addressBook.uploadedInPart'));
    } else {
      showSuccess(t('addressBook.uploaded'));
    }
  };

  const preview = async (mode, book, thenUpload = false) => {
    const planWith = await dispatch(previewBook(mode, book));
    // Whoever set out to upload means this phone's version, unless they say otherwise.
    const choices = thenUpload ? {addedOnBoth: 'phone'} : {};
    const plan = planWith(choices);
    setQuestion({
      kind: 'preview',
      mode,
      book,
      thenUpload,
      planWith,
      choices,
      plan,
    });
  };

  const choose = sides => {
    const choices = {...question.choices, ...sides};
    setQuestion({...question, choices, plan: question.planWith(choices)});
  };

  const download = async mode => {
    const book = await dispatch(downloadBook());
    if (isEmptyBook(book)) {
      showError(t('addressBook.nothingToDownload'));
    } else {
      await preview(mode, book);
    }
  };

  const apply = async () => {
    await dispatch(applyBook(question.mode, question.book, question.choices));
    if (question.thenUpload) {
      await send();
    } else {
      showSuccess(t('addressBook.downloaded'));
    }
  };

  return {
    question,
    busy,
    outage,
    checking,
    check,
    dismiss: () => setQuestion(null),
    upload: step('upload', () => send()),
    overwrite: step('upload', () => send(question.book)),
    mergeFirst: step('upload', () => preview('merge', question.book, true)),
    choose,
    askMode: () => setQuestion({kind: 'mode'}),
    download: step('download', download),
    apply: step(question?.thenUpload ? 'upload' : 'download', apply),
  };
};
