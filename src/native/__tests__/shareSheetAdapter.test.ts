import Share from 'react-native-share';
import {createShareSheetAdapter} from '../shareSheetAdapter';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const shareSheet = createShareSheetAdapter();
const pdf = {path: '/cache/OnceOver report - Café.pdf', subject: 'Report'};

describe('createShareSheetAdapter', () => {
  it('shares a PDF by its encoded URL, with the subject', async () => {
    Share.open.mockResolvedValue({success: true, message: ''});

    await shareSheet.sharePdf(pdf);

    expect(Share.open).toHaveBeenLastCalledWith({
      url: 'file:///cache/OnceOver%20report%20-%20Caf%C3%A9.pdf',
      type: 'application/pdf',
      subject: 'Report',
      failOnCancel: false,
    });
  });

  it('resolves when the sheet is dismissed', async () => {
    Share.open.mockResolvedValue({
      success: false,
      dismissedAction: true,
      message: 'CANCELED',
    });

    await expect(
      shareSheet.shareText({subject: 'A', message: 'B'}),
    ).resolves.toBeUndefined();
  });
});
