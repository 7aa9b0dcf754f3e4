import {generatePDF} from 'react-native-html-to-pdf';
import {PAPER_SIZES} from '../../config/report';
import {createPdfRendererAdapter} from '../pdfRendererAdapter';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

const renderPdf = () =>
  createPdfRendererAdapter().renderPdf('<p></p>', PAPER_SIZES.a4);

describe('createPdfRendererAdapter', () => {
  it.each([
    ['iOS', '/var/app/tmp/5b1e.pdf'],
    ['Android', '/data/user/0/app.onceover/cache/5b1e4821.pdf'],
  ])('converts the page count string of %s', async (_platform, filePath) => {
    generatePDF.mockResolvedValue({filePath, base64: '', numberOfPages: '3'});

    expect(await renderPdf()).toEqual({path: filePath, pageCount: 3});
  });

  it('asks for white paper of the given size without margins', async () => {
    generatePDF.mockResolvedValue({filePath: '/a.pdf', numberOfPages: '1'});

    await renderPdf();

    expect(generatePDF).toHaveBeenLastCalledWith({
      html: '<p></p>',
      fileName: expect.stringMatching(/^[0-9a-f-]{36}$/),
      width: 595,
      height: 842,
      padding: 0,
      bgColor: '#FFFFFF',
    });
  });
});
