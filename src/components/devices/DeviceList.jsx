// Groups and devices as one virtualised list, reordered by dragging.
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {CONTENT_WIDTH, GUTTER} from '../../../assets/styles/themes';
import {reorderDevice, updateDevice} from '../../devices/listEdits';
import {listRows, placeAt} from '../../devices/listRows';
import {DeviceRow} from './DeviceRow';
import {GroupRow} from './GroupRow';
import {useListEdit} from './useListEdit';
import {useReveal} from './useReveal';

const DRAG_START_DISTANCE = 10;
const rowKey = row => row.key;

/**
 * `onAsk({kind, group | device})` opens a dialog; `footer` follows the rows.
 * `newcomers`, devices or groups, are brought into view.
 */
export const DeviceList = ({
  list,
  query,
  newcomers,
  footer,
  noMatch,
  onAsk,
}) => {
  const navigation = useNavigation();
  const edit = useListEdit();
  const {frameRef, listRef, reveal, revealRow, onRowNotReady, onScroll} =
    useReveal(Boolean(query));
  const justSelected = useRef(false);
  const [collapsed, setCollapsed] = useState({});
  const [selectedId, setSelectedId] = useState(null);
  // The order as dropped, shown until the save has settled it.
  const [droppedRows, setDroppedRows] = useState(null);
  const rows = useMemo(
    () => listRows(list, {query, collapsed}),
    [list, query, collapsed],
  );

  const isFocused = useIsFocused();
  const shownNewcomers = useRef(newcomers);
  useEffect(() => {
    if (shownNewcomers.current === newcomers || !isFocused || query) {
      return;
    }
    const folded = newcomers.find(({groupId}) => collapsed[groupId]);
    if (folded) {
      setCollapsed({...collapsed, [folded.groupId]: false});
    } else {
      shownNewcomers.current = newcomers;
      // One that has just been added is about to be watched.
      if (newcomers.length === 1 && newcomers[0].groupId) {
        justSelected.current = true;
        setSelectedId(newcomers[0].id);
      }
      revealRow(rows.find(row => row.key === newcomers[0].id));
    }
  }, [newcomers, isFocused, query, collapsed, rows, revealRow]);

  const actions = useMemo(
    () => ({
      ask: onAsk,
      toggleGroup: id => setCollapsed(now => ({...now, [id]: !now[id]})),
      select: id => {
        justSelected.current = true;
        setSelectedId(now => (now === id ? null : id));
      },
      // Not when the selected row merely scrolls back into the rendered window.
      buttonsShown: view => {
        if (justSelected.current) {
          justSelected.current = false;
          reveal(view);
        }
      },
      open: (route, device) =>
        navigation.navigate(route, {deviceId: device.id}),
      reorder: (device, position) =>
        edit(now => reorderDevice(now, device.id, position)),
    }),
    [onAsk, navigation, edit, reveal],
  );

  const renderItem = useCallback(
    ({item: {device, group, count, open}, drag, isActive}) =>
      device ? (
        <DeviceRow
          device={device}
          selected={device.id === selectedId}
          lifted={isActive}
          drag={drag}
          actions={actions}
        />
      ) : (
        <GroupRow group={group} count={count} open={open} actions={actions} />
      ),
    [actions, selectedId],
  );

  const drop = async ({data, from, to}) => {
    if (from !== to) {
      const {device} = data[to];
      const {groupId, position} = placeAt(data, to);
      setDroppedRows(data);
      await edit(now =>
        reorderDevice(
          updateDevice(now, device.id, {groupId}),
          device.id,
          position,
        ),
      );
      setCollapsed(now => ({...now, [groupId]: false}));
      setDroppedRows(null);
    }
  };

  const shared = {
    ref: listRef,
    renderItem,
    extraData: selectedId,
    keyExtractor: rowKey,
    initialNumToRender: 8,
    windowSize: 5,
    onScrollToIndexFailed: onRowNotReady,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
  };

  // A filtered list hides the neighbours of a row, so it cannot be reordered.
  return (
    <View
      ref={frameRef}
      collapsable={false}
      testID={`devices:${query}`}
      style={styles.fill}>
      {query ? (
        <FlatList
          {...shared}
          data={rows}
          ListEmptyComponent={noMatch}
          onScroll={event => onScroll(event.nativeEvent.contentOffset.y)}
          scrollEventThrottle={16}
        />
      ) : (
        <DraggableFlatList
          {...shared}
          data={droppedRows ?? rows}
          activationDistance={DRAG_START_DISTANCE}
          containerStyle={styles.fill}
          style={styles.fill}
          ListFooterComponent={footer}
          ListFooterComponentStyle={styles.footer}
          onScrollOffsetChange={onScroll}
          onDragEnd={drop}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    paddingBottom: 8,
  },
  footer: {flexGrow: 1},
});
