import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from '../../mobile/components/list';
import { ListCell } from '../../mobile/components/list-cell';

// The refresh control reads the theme from the store, which these tests do not create.
jest.mock('../../mobile/components/pull-to-refresh', () => ({ PullToRefresh: () => null }));

function createList(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({ id: `row ${index}` }));
  return (
    <List data={rows} renderItem={({ item }) => <Text>{item.id}</Text>} onRefresh={jest.fn()} />
  );
}

test('ignores a layout event that arrives after its index was removed from the data', async () => {
  render(createList(3));
  await screen.findByText('row 2');
  const lastCell = screen.UNSAFE_getAllByType(ListCell).find((cell) => cell.props.index === 2);
  const dispatchStaleLayout = lastCell.props.onLayout;
  const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, width: 100, height: 100 } } };

  screen.rerender(createList(1));

  expect(() => dispatchStaleLayout(layoutEvent)).not.toThrow();
});
