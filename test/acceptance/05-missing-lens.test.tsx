import {screen} from '@testing-library/react-native';
import {resumeInspection} from '../resumeInspection';
import {pressControl} from '../userActions';

/** One more warning or failure beside the GPS warning would give Negotiate. */
const DRAFT = {
  target: 'thisPhone',
  checks: {telephotoCamera: 'pending', gps: 'warn'},
};

it.each(['iphone', 'budgetAndroid'])(
  'marks step 6 Unsupported on %s and leaves the verdict unaffected',
  async phone => {
    await resumeInspection(DRAFT, {phone});
    expect(await screen.findByText('Result: Unsupported')).toBeOnTheScreen();
    expect(screen.getByText('Test 6 of 15')).toBeOnTheScreen();

    await pressControl('Continue');
    expect(await screen.findByRole('heading', {name: 'Buy'})).toBeOnTheScreen();

    await pressControl(/^All 21 checks/);
    expect(
      screen.getByLabelText(/^Telephoto camera, Unsupported/),
    ).toBeOnTheScreen();
  },
);
