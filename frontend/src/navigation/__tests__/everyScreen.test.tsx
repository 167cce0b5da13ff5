import { act, screen } from '@testing-library/react-native';
import { launch, serveApp } from '@/testing/liveApp';
import { buildDemo } from '../../../../demo/buildDemo';
import { tourOf } from '../../../../e2e/support/tour';
import { SCREENS } from '../screens';

const server = serveApp();

/** Charts and the family picture are drawn only once they know their width. */
function layOut() {
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 600 } } };
  const measured = screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && node.props.onLayout);
  act(() => measured.forEach((node) => node.props.onLayout(event)));
}

test('every screen of the demo farm opens by its link', async () => {
  const demo = await buildDemo(server.url);
  const tour = await tourOf(demo);
  const toured = new Set(tour.map(([path]) => path.split('?')[0].replaceAll('-', '')));
  // The plant operator's tab is the harvest list.
  expect(Object.keys(SCREENS).filter((name) => !toured.has(name.toLowerCase()))).toEqual(['Harvests']);

  for (const [path, words] of tour) {
    await launch(demo.staff.admin, path);
    await screen.findAllByText(words).catch((error) => Promise.reject(new Error(`${path}: ${error.message}`)));
    layOut();
    screen.unmount();
  }
}, 300_000);
