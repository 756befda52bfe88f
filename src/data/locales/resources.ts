import bg from './bg.json';
import cs from './cs.json';
import da from './da.json';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import ja from './ja.json';
import nl from './nl.json';
import pl from './pl.json';
import pt from './pt.json';
import sv from './sv.json';
import tr from './tr.json';
import uk from './uk.json';
import type { Language } from '../schemas/settings';

export const RESOURCES: Record<Language, { translation: object }> = {
  bg: { translation: bg },
  cs: { translation: cs },
  da: { translation: da },
  de: { translation: de },
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr },
  ja: { translation: ja },
  nl: { translation: nl },
  pl: { translation: pl },
  pt: { translation: pt },
  sv: { translation: sv },
  tr: { translation: tr },
  uk: { translation: uk },
};
