// Adds a recorder, or with the route's `deviceId` edits one.
import {useCallback, useLayoutEffect, useState} from 'react';
import {Form} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {findDevice} from '../devices/listEdits';
import {DeviceForm} from '../forms/DeviceForm';
import {readValues, valuesOf} from '../forms/deviceValues';
import {ignore} from '../core/waiting';
import {selectList} from '../store/devicesSlice';

export const DeviceFormScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {deviceId, scanned} = route.params ?? {};
  const list = useSelector(selectList);
  const saved = findDevice(list, deviceId);
  const [initialValues] = useState(() => valuesOf(saved));
  const read = useCallback(
    values => readValues(values, list, deviceId),
    [list, deviceId],
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      title: deviceId ? t('devices.editDevice') : t('devices.addDevice'),
    });
  }, [navigation, deviceId, t]);

  return (
    // Submitting only reveals the errors; Test and Save each go on from there.
    <Form
      initialValues={initialValues}
      validate={values => read(values).errors}
      onSubmit={ignore}>
      {({values}) => (
        <DeviceForm
          values={values}
          initialValues={initialValues}
          read={read}
          saved={saved}
          list={list}
          scanned={scanned}
        />
      )}
    </Form>
  );
};
