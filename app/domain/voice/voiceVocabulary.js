// The first two phrases of each command are listed in Settings. Those with a time or a dish are examples.
export const VOICE_PHRASES = {
  en: {
    nextStep: ['next step', 'next', 'go to the next step'],
    previousStep: ['previous step', 'go back', 'previous', 'back', 'step back'],
    startTimer: ['start timer', 'start the timer', 'start a timer', 'set timer', 'set the timer'],
    pauseTimer: ['pause timer', 'pause', 'pause the timer'],
    resumeTimer: ['resume timer', 'resume', 'resume the timer', 'continue timer'],
    addMinute: ['one more minute', 'add a minute', '1 more minute', 'add one minute', 'add 1 minute'],
    stopAlarm: [
      'stop the alarm',
      'stop',
      'stop alarm',
      'alarm off',
      'turn off the alarm',
      'turn it off',
      'stop it',
      'stop ringing',
      'silence',
      'dismiss',
      'be quiet',
    ],
    stopTimer: ['stop timer', 'stop the timer', 'timer off', 'timer stop', 'turn off the timer', 'turn the timer off'],
    startSpokenTimer: ['timer five minutes', 'set a timer for 90 seconds'],
    nextDish: [
      'next dish',
      'other dish',
      'switch dish',
      'switch dishes',
      'next recipe',
      'switch to the next dish',
      'switch to the other dish',
      'go to the next dish',
    ],
    previousDish: ['previous dish', 'previous recipe', 'switch to the previous dish'],
    selectNamedDish: ['switch to the soup', 'show the risotto'],
  },
  tr: {
    nextStep: ['sonraki adım', 'ileri', 'sonraki', 'sıradaki adım', 'sonraki adıma geç', 'bir sonraki adım'],
    previousStep: ['önceki adım', 'geri', 'önceki', 'geri dön', 'önceki adıma dön', 'bir önceki adım'],
    startTimer: ['zamanlayıcıyı başlat', 'sayacı başlat', 'süreyi başlat', 'zamanlayıcı başlat', 'başlat'],
    pauseTimer: ['zamanlayıcıyı duraklat', 'duraklat', 'sayacı duraklat'],
    resumeTimer: ['zamanlayıcıyı sürdür', 'sürdür', 'sayacı sürdür', 'zamanlayıcıyı devam ettir', 'devam ettir'],
    addMinute: ['bir dakika daha', 'bir dakika ekle', '1 dakika daha', '1 dakika ekle'],
    stopAlarm: ['alarmı durdur', 'alarmı kapat', 'alarmı sustur', 'sustur', 'durdur', 'dur', 'kapat', 'sus'],
    stopTimer: ['zamanlayıcıyı durdur', 'sayacı durdur', 'zamanlayıcıyı kapat', 'sayacı kapat', 'süreyi durdur'],
    startSpokenTimer: ['beş dakika sayaç', '90 saniyelik zamanlayıcı kur'],
    nextDish: [
      'sonraki yemek',
      'diğer yemek',
      'sıradaki yemek',
      'sonraki tarif',
      'sonraki yemeğe geç',
      'diğer yemeğe geç',
    ],
    previousDish: ['önceki yemek', 'önceki tarif', 'önceki yemeğe geç', 'önceki yemeğe dön'],
    selectNamedDish: ['çorbaya geç', 'pilavı göster'],
  },
  de: {
    nextStep: ['nächster Schritt', 'weiter', 'zum nächsten Schritt'],
    previousStep: ['vorheriger Schritt', 'zurück', 'voriger Schritt', 'Schritt zurück'],
    startTimer: ['Timer starten', 'starte den Timer', 'starte Timer', 'Timer Start'],
    pauseTimer: ['Timer pausieren', 'Pause', 'Timer anhalten', 'Timer Pause', 'pausiere den Timer'],
    resumeTimer: ['Timer fortsetzen', 'fortsetzen', 'Timer weiter'],
    addMinute: ['noch eine Minute', 'eine Minute mehr', 'noch 1 Minute', '1 Minute mehr', 'eine Minute länger'],
    stopAlarm: [
      'Alarm aus',
      'stopp',
      'stop',
      'Alarm stoppen',
      'Wecker aus',
      'Alarm ausschalten',
      'stopp den Alarm',
      'mach den Alarm aus',
      'Ruhe',
    ],
    stopTimer: [
      'Timer stoppen',
      'Timer aus',
      'Timer stopp',
      'Timer stop',
      'stopp den Timer',
      'stoppe den Timer',
      'Timer ausschalten',
      'mach den Timer aus',
    ],
    startSpokenTimer: ['Timer fünf Minuten', 'stell einen Timer auf 90 Sekunden'],
    nextDish: [
      'nächstes Gericht',
      'anderes Gericht',
      'Gericht wechseln',
      'nächstes Rezept',
      'zum nächsten Gericht',
      'wechsle zum nächsten Gericht',
    ],
    previousDish: ['vorheriges Gericht', 'voriges Gericht', 'vorheriges Rezept'],
    selectNamedDish: ['wechsle zur Suppe', 'zeig das Risotto'],
  },
}

// Folded words that may accompany a command without changing it.
export const FILLER_WORDS = {
  en: ['please', 'ok', 'okay'],
  tr: ['lutfen', 'tamam'],
  de: ['bitte', 'ok', 'okay'],
}

// Folded words around a spoken time.
export const SPOKEN_TIMER_WORDS = {
  en: { nouns: ['timer', 'alarm'], otherWords: ['set', 'start', 'a', 'an', 'the', 'new', 'for', 'to'] },
  tr: {
    nouns: ['sayac', 'sayaci', 'zamanlayici', 'zamanlayiciyi', 'sure', 'alarm', 'alarmi'],
    otherWords: ['bir', 'icin', 'kur', 'baslat', 'ayarla', 'tut'],
  },
  de: {
    nouns: ['timer', 'wecker'],
    otherWords: ['stell', 'stelle', 'stellen', 'starte', 'starten', 'einen', 'den', 'neuer', 'auf', 'fur'],
  },
}

// These match folded words, joined by spaces.
export const NAMED_DISH_PATTERNS = {
  en: /^(?:switch to|show(?: me)?) (?:the )?(?<name>.+)$/,
  tr: /^(?<name>.+) (?:gec|goster)$/,
  de: /^(?:wechs(?:le|el|ele) zu[mr]?|zeige?(?: mir)?) (?:d(?:as|e[mnr]|ie) )?(?<name>.+)$/,
}
