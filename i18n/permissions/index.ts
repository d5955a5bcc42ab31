import type { Language } from '../languages';

export interface PermissionTexts {
  camera: string;
  photos: string;
  calendar: string;
  faceId: string;
}

/**
 * The purpose texts of iOS permission prompts. All but English are model-translated.
 * Expo writes them to InfoPlist.strings without escaping, so they must not contain a double quote.
 */
export const PERMISSION_TEXTS: Record<Language, PermissionTexts> = {
  en: {
    camera:
      'The app uses the camera to photograph documents that you send to the agency, such as a sick note.',
    photos: 'The app uses only the photos that you choose, to send them to the agency.',
    calendar:
      'The app adds appointments to your calendar when you ask, and lets you update or remove them if they change.',
    faceId: 'The app uses Face ID to unlock, so that only you can see your messages and documents.',
  },
  de: {
    camera:
      'Die App nutzt die Kamera, um Unterlagen zu fotografieren, die Sie an die Agentur senden, zum Beispiel eine Krankmeldung.',
    photos: 'Die App nutzt nur die Fotos, die Sie auswählen, um sie an die Agentur zu senden.',
    calendar:
      'Die App trägt Termine auf Ihren Wunsch in Ihren Kalender ein. Bei Änderungen können Sie sie aktualisieren oder entfernen.',
    faceId: 'Die App nutzt Face ID zum Entsperren, damit nur Sie Ihre Nachrichten und Unterlagen sehen.',
  },
  fr: {
    camera:
      'L’application utilise l’appareil photo pour photographier les documents que vous envoyez à l’agence, par exemple un arrêt de travail.',
    photos: 'L’application utilise uniquement les photos que vous choisissez, pour les envoyer à l’agence.',
    calendar:
      'L’application ajoute des rendez-vous à votre calendrier à votre demande et vous permet de les modifier ou de les supprimer s’ils changent.',
    faceId:
      'L’application se déverrouille avec Face ID pour que personne d’autre ne voie vos messages et vos documents.',
  },
  ar: {
    camera: 'يستخدم التطبيق الكاميرا لتصوير المستندات التي ترسلها إلى الوكالة، مثل الشهادة المرضية.',
    photos: 'يستخدم التطبيق الصور التي تختارها فقط، لإرسالها إلى الوكالة.',
    calendar: 'يضيف التطبيق المواعيد إلى تقويمك عند طلبك، ويتيح لك تحديثها أو حذفها إذا تغيّرت.',
    faceId: 'يستخدم التطبيق Face ID لفتح القفل، حتى لا يرى رسائلك ومستنداتك أحد غيرك.',
  },
  tr: {
    camera:
      'Uygulama, ajansa gönderdiğiniz sağlık raporu gibi belgelerin fotoğrafını çekmek için kamerayı kullanır.',
    photos: 'Uygulama, ajansa göndermek için yalnızca seçtiğiniz fotoğrafları kullanır.',
    calendar:
      'Uygulama, istediğinizde randevuları takviminize ekler; değişirlerse güncellemenizi veya kaldırmanızı sağlar.',
    faceId:
      'Uygulama, mesajlarınızı ve belgelerinizi yalnızca sizin görebilmeniz için kilidi Face ID ile açar.',
  },
  uk: {
    camera:
      'Застосунок використовує камеру, щоб фотографувати документи, які ви надсилаєте до служби, наприклад лікарняний.',
    photos: 'Застосунок використовує лише вибрані вами фото, щоб надіслати їх до служби.',
    calendar:
      'Застосунок додає зустрічі до календаря на ваш запит і дає змогу оновити або видалити їх у разі змін.',
    faceId:
      'Застосунок використовує Face ID для розблокування, щоб лише ви бачили свої повідомлення й документи.',
  },
};
