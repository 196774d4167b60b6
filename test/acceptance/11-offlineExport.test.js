import { screen } from '@testing-library/react-native';
import { CLOUD_LINK, openExport, startExport } from '../helpers/exportScreen';
import { pressControl } from '../helpers/renderApp';

test.each([
  ['connected', CLOUD_LINK],
  ['unconnected', null],
])(
  'an offline export to the %s cloud file service is kept in shared files',
  async (title, cloudLink) => {
    const { services } = await openExport({ settings: { cloudLink } });
    services.network.setOnline(false);

    await startExport('Cloud file service');
    expect(
      await screen.findByText('No connection—saved to shared files instead?'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Returns.pdf')).toBeOnTheScreen();
    await pressControl('Keep');

    expect(services.fileSystem.listPaths('/shared')).toEqual([
      '/shared/Returns.pdf',
    ]);
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeEnabled();
  },
);
