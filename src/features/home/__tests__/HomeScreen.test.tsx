import {FlashList} from '@shopify/flash-list';
import {act, screen} from '@testing-library/react-native';
import {renderApp} from '../../../../test/renderApp';
import {resumeInspection} from '../../../../test/resumeInspection';
import {pressControl, typeText} from '../../../../test/userActions';
import {SUMMARY_PAGE_SIZE} from '../../../config/storage';

const SEARCH_LABEL = 'Search saved inspections';

function getLoadedTitles() {
  return screen
    .UNSAFE_getByType(FlashList)
    .props.data.map(summary => summary.title);
}

describe('the saved list', () => {
  it('shows the title, date, price and verdict of each inspection', async () => {
    await renderApp({scenario: {savedData: 'few'}});
    expect(
      await screen.findByRole('button', {
        name: 'iPhone 13 Pro, Today · $420, Negotiate',
      }),
    ).toBeOnTheScreen();
  });

  it('loads one page at first', async () => {
    await renderApp({scenario: {savedData: 'many'}});
    expect(getLoadedTitles()).toHaveLength(SUMMARY_PAGE_SIZE);
  });

  it('loads the next page at the end of the list', async () => {
    await renderApp({scenario: {savedData: 'many'}});
    await act(async () =>
      screen.UNSAFE_getByType(FlashList).props.onEndReached(),
    );
    expect(getLoadedTitles()).toHaveLength(2 * SUMMARY_PAGE_SIZE);
  });

  it('offers no search for a short list', async () => {
    await renderApp({scenario: {savedData: 'few'}});
    expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
  });

  it('searches the titles beyond the first page', async () => {
    await renderApp({scenario: {savedData: 'many'}});
    await typeText(SEARCH_LABEL, 'GALAXY 120');
    expect(getLoadedTitles()).toEqual(['Galaxy S23 (120)']);
  });

  it('ignores a late layout event of a row that a search removed', async () => {
    await renderApp({scenario: {savedData: 'many'}});
    const {onLayout} = screen.UNSAFE_root.find(
      ({type, props}) => type === 'View' && props.index === 3 && props.onLayout,
    ).props;
    await typeText(SEARCH_LABEL, 'GALAXY 120');

    const event = {nativeEvent: {layout: {width: 350, height: 64}}};
    expect(() => onLayout(event)).not.toThrow();
  });

  it('says when no title matches', async () => {
    await renderApp({scenario: {savedData: 'many'}});
    await typeText(SEARCH_LABEL, 'Nokia');
    expect(screen.getByText('No title matches')).toBeOnTheScreen();
  });

  it('loads the list on Retry after a failed query', async () => {
    const {services} = await renderApp({scenario: {savedData: 'many'}});
    jest
      .spyOn(services.database, 'query')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await typeText(SEARCH_LABEL, 'GALAXY 120');
    await pressControl('Retry');
    expect(getLoadedTitles()).toEqual(['Galaxy S23 (120)']);
  });
});

describe('the unfinished inspection', () => {
  it('names the pending step after a relaunch', async () => {
    const app = await resumeInspection({
      checks: {motionSensors: 'pending', magnetometer: 'pending'},
    });
    await pressControl('Pass');
    await app.relaunch();
    expect(
      screen.getByText('Next: Magnetometer · test 9 of 15'),
    ).toBeOnTheScreen();
  });

  it('resumes at the verdict when it is completed but not saved', async () => {
    const app = await resumeInspection({checks: {gps: 'pending'}});
    await pressControl('Pass');
    await app.relaunch();
    await pressControl(/^Continue “/);
    expect(screen.getByRole('button', {name: 'Save report'})).toBeOnTheScreen();
  });
});

describe('the header', () => {
  it('offers an upgrade to a free user', async () => {
    await renderApp();
    expect(screen.getByRole('button', {name: 'Upgrade'})).toBeOnTheScreen();
  });

  it('shows the premium badge to a subscriber', async () => {
    await renderApp({scenario: {subscription: 'annual'}});
    expect(await screen.findByText('Premium')).toBeOnTheScreen();
  });
});
