import { PageSizes, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import type { OfficialFile } from '@/types/official-file.type';
import type { ClientProfile } from '@/types/profile.type';
import type { StoredFile } from './client-case';

const MARGIN_PT = 64;
/** pdf-lib drops empty lines when it wraps text. */
const PARAGRAPH_SEPARATOR = '\n \n';

interface LetterPage {
  heading: string;
  paragraphs: string[];
}

const APPEAL_PAGE: LetterPage = {
  heading: 'Your right to appeal',
  paragraphs: [
    'You can appeal against this decision within one month of receiving it. Write to the office that issued it, or have your appeal recorded there in person.',
    'Give your client number and the date of this decision, and say why you disagree. An appeal is free of charge.',
  ],
};

function composePages(profile: ClientProfile, file: OfficialFile): LetterPage[] {
  const closing = 'This letter was issued electronically and is valid without a signature.';
  if (file.kind === 'certificate') {
    const statement = `We certify that ${profile.displayName} is registered with us as a job seeker on the date above.`;
    return [{ heading: file.title, paragraphs: [statement, closing] }];
  }
  const paragraphs = [
    `Dear ${profile.displayName},`,
    'We have reviewed your application and the documents that you sent. Your application is approved. We will pay the amount into the account that you gave us.',
    'Please tell us at once if your circumstances change, for example if you start a job, fall ill or move house.',
    closing,
  ];
  return [{ heading: file.title, paragraphs }, APPEAL_PAGE];
}

export async function renderOfficialPdf(profile: ClientProfile, file: OfficialFile): Promise<StoredFile> {
  // Without metadata timestamps, every download of a file has the same bytes.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(file.title);
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const letterPages = composePages(profile, file);

  letterPages.forEach(({ heading, paragraphs }, pageIndex) => {
    const page = pdf.addPage(PageSizes.A4);
    const style = {
      x: MARGIN_PT,
      maxWidth: page.getWidth() - 2 * MARGIN_PT,
      font: regularFont,
      size: 13,
      lineHeight: 20,
    };
    const recipient = `${profile.displayName}\nClient number ${profile.clientNumber}\nIssued on ${file.issuedAt}`;
    page.drawText('Northport Employment Agency', { ...style, y: 770, font: boldFont });
    page.drawText(recipient, { ...style, y: 720 });
    page.drawText(heading, { ...style, y: 620, font: boldFont, size: 18 });
    page.drawText(paragraphs.join(PARAGRAPH_SEPARATOR), { ...style, y: 560 });
    page.drawText(`Page ${pageIndex + 1} of ${letterPages.length}`, { ...style, y: MARGIN_PT, size: 10 });
  });
  return { fileName: `${file.title}.pdf`, mimeType: 'application/pdf', bytes: Buffer.from(await pdf.save()) };
}
