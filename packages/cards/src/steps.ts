/** What a card tells a driver, as HTML. The bold word is the app's own for the role. */
export const STEPS = [
  {
    lang: 'en',
    dir: 'ltr',
    open: 'First time: point your camera at the small code.',
    scan: 'In the app, tap <b>Driver</b> and scan the large code.',
    only: 'For this bus’s driver only.',
  },
  {
    lang: 'hi',
    dir: 'ltr',
    open: 'पहली बार: कैमरा छोटे कोड पर रखें।',
    scan: 'ऐप में <b>ड्राइवर</b> दबाएँ और बड़ा कोड स्कैन करें।',
    only: 'सिर्फ़ इस बस के ड्राइवर के लिए।',
  },
  {
    lang: 'es',
    dir: 'ltr',
    open: 'La primera vez: apunte la cámara al código pequeño.',
    scan: 'En la app, toque <b>Conductor</b> y escanee el código grande.',
    only: 'Solo para el conductor de este bus.',
  },
  {
    lang: 'ar',
    dir: 'rtl',
    open: 'أول مرة: وجّه الكاميرا إلى الرمز الصغير.',
    scan: 'في التطبيق، انقر <b>السائق</b> وامسح الرمز الكبير.',
    only: 'لسائق هذه الحافلة فقط.',
  },
];
