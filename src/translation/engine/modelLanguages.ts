import type {LanguageTag} from '../../types/language';

export const PIVOT_LANGUAGE = 'en';

/**
 * The languages that have models. Each value means "This is my house." and
 * verifies a downloaded model that translates from that language.
 */
export const SAMPLE_SENTENCES: Record<string, string> = {
  af: 'Dit is my huis.',
  ar: 'هذا منزلي.',
  bg: 'Това е моята къща.',
  ca: 'Aquesta és la meva casa.',
  cs: 'Tohle je můj dům.',
  da: 'Det er mit hus.',
  de: 'Das ist mein Haus.',
  el: 'Αυτό είναι το σπίτι μου.',
  en: 'This is my house.',
  es: 'Esta es mi casa.',
  et: 'See on minu maja.',
  fi: 'Tämä on minun taloni.',
  fr: "C'est ma maison.",
  gl: 'Esta é a miña casa.',
  he: 'זה הבית שלי.',
  hi: 'यह मेरा घर है।',
  hu: 'Ez az én házam.',
  id: 'Ini rumah saya.',
  it: 'Questa è casa mia.',
  ja: 'これは私の家です。',
  ko: '여기는 제 집입니다.',
  nl: 'Dit is mijn huis.',
  pl: 'To jest mój dom.',
  pt: 'Esta é a minha casa.',
  ro: 'Aceasta este casa mea.',
  ru: 'Это мой дом.',
  sv: 'Det här är mitt hus.',
  th: 'นี่คือบ้านของฉัน',
  tr: 'Bu benim evim.',
  uk: 'Це мій будинок.',
  vi: 'Đây là nhà của tôi.',
  zh: '这是我的房子。',
};

/** Languages with a model into English but none from English. */
export const SOURCE_ONLY_LANGUAGES = ['ja', 'ko', 'th'];

/** A model with several target variants selects one by the first source token. */
export const TARGET_TOKENS: Record<LanguageTag, string> = {
  ar: '>>ara<<',
  pt: '>>por<<',
  'pt-BR': '>>pob<<',
  vi: '>>vie<<',
  zh: '>>cmn_Hans<<',
  'zh-Hans': '>>cmn_Hans<<',
  'zh-Hant': '>>cmn_Hant<<',
};
