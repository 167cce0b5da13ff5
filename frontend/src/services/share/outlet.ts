import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { FILE_KINDS, type Outlet } from './types';

const A4_POINTS = { width: 595, height: 842 };
/** Only iOS reads these. Android takes the page's own `@page` rule. */
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const outlet: Outlet = {
  async shareFile(name, kind, content) {
    const { encoding, ...type } = FILE_KINDS[kind];
    const file = new File(Paths.cache, `${name}.${kind}`);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, type);
  },

  async sharePdf(name, page) {
    const { uri } = await printToFileAsync({ html: page, ...A4_POINTS, margins: MARGINS });
    const file = new File(Paths.cache, `${name}.pdf`);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async print(page) {
    await printAsync({ html: page }).catch((error: { code?: string }) => {
      // That is how iOS says that the user closed its dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },

  async shareText(message) {
    await Share.share({ message });
    return 'shared';
  },
};
