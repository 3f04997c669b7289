import { LEGAL_DOCUMENTS } from '@rondo/legal-documents';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { advanceTime, renderScreen } from '../../../../../dev/testing/render';
import { LegalDocumentScreen } from './LegalDocumentScreen';

const FAILURE_MESSAGE = 'That link couldn’t be opened.';
const openUrl = jest.spyOn(Linking, 'openURL');

async function pressCreditsLink(name) {
  await renderScreen(<LegalDocumentScreen />, { params: { documentId: 'credits' } });
  fireEvent.press(screen.getByRole('link', { name }));
  await advanceTime(100);
}

it.each(LEGAL_DOCUMENTS.credits.sections.flatMap(({ links = [] }) => links))(
  'opens $url for the link $label',
  async ({ label, url }) => {
    openUrl.mockResolvedValueOnce(true);

    await pressCreditsLink(label);

    expect(openUrl).toHaveBeenLastCalledWith(url);
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  },
);

it('shows a toast when no app can open a link', async () => {
  openUrl.mockRejectedValueOnce(new Error('No activity handles the URL'));

  await pressCreditsLink('GeoNames');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});
