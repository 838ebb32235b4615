import {fireEvent, screen} from '@testing-library/react-native';
import {Path} from 'react-native-svg';
import {createPhoneDevice} from '../../../phone/index.js';
import LineChart from '../../../src/components/LineChart/index.js';
import {renderPart} from '../support/renderPart.js';

// With an inset of 8 on each side, this width gives each of 10 days 20 points.
const PLOT_SIZE = {width: 216, height: 112};

/** Renders and lays out a chart of three points. Resolves to its pressable plot. */
async function renderChart() {
  await renderPart(
    createPhoneDevice(),
    <LineChart
      label="Knee flexion"
      from="2027-03-01"
      to="2027-03-11"
      series={[{key: 'value', label: 'Angle'}]}
      points={[
        {id: 'a', date: '2027-03-01', value: 80},
        {id: 'b', date: '2027-03-03', value: 95},
        {id: 'c', date: '2027-03-11', value: 115},
      ]}
      formatValue={(value) => `${value}°`}
    />,
  );
  const plot = screen.getByRole('button', {name: /^Knee flexion chart/});
  const measuredViews = plot.findAll(
    ({type, props}) => type === 'View' && props.onLayout,
  );
  for (const view of measuredViews) {
    fireEvent(view, 'layout', {nativeEvent: {layout: PLOT_SIZE}});
  }
  return plot;
}

test('the line spaces its points by date', async () => {
  const [line] = (await renderChart()).findAllByType(Path);
  expect(line.props.d).toMatch(/^M8,[\d.]+L48,[\d.]+L208,[\d.]+$/);
});

test('a touch selects the nearest point', async () => {
  const plot = await renderChart();
  fireEvent(plot, 'pressIn', {nativeEvent: {locationX: 100}});
  fireEvent.press(plot);
  expect(screen.getByRole('status')).toHaveTextContent(/^95°/);
});

test('a screen reader’s press, which has no position, selects the latest point', async () => {
  fireEvent.press(await renderChart());
  expect(screen.getByRole('status')).toHaveTextContent(/^115°/);
});

test('a table row’s label names its date and column', async () => {
  await renderChart();
  fireEvent.press(
    screen.getByRole('button', {name: 'Knee flexion as a table'}),
  );
  expect(await screen.findByLabelText(/Mar 3.*Angle 95°$/)).toBeOnTheScreen();
});
