// The first two phrases of each command are listed in Settings.
export const VOICE_PHRASES = {
  en: {
    nextStep: ['next step', 'next', 'go to the next step'],
    previousStep: ['previous step', 'go back', 'previous', 'back', 'step back'],
    startTimer: ['start timer', 'start the timer', 'start a timer', 'set timer', 'set the timer'],
    pauseTimer: ['pause timer', 'pause', 'pause the timer'],
    resumeTimer: ['resume timer', 'resume', 'resume the timer', 'continue timer'],
    addMinute: ['one more minute', 'add a minute', '1 more minute', 'add one minute', 'add 1 minute'],
    stopAlarm: ['stop the alarm', 'stop', 'stop alarm', 'alarm off'],
  },
  tr: {
    nextStep: ['sonraki adım', 'ileri', 'sonraki', 'sıradaki adım', 'sonraki adıma geç', 'bir sonraki adım'],
    previousStep: ['önceki adım', 'geri', 'önceki', 'geri dön', 'önceki adıma dön', 'bir önceki adım'],
    startTimer: ['zamanlayıcıyı başlat', 'sayacı başlat', 'süreyi başlat', 'zamanlayıcı başlat', 'başlat'],
    pauseTimer: ['zamanlayıcıyı duraklat', 'duraklat', 'sayacı duraklat', 'zamanlayıcıyı durdur', 'sayacı durdur'],
    resumeTimer: ['zamanlayıcıyı sürdür', 'sürdür', 'sayacı sürdür', 'zamanlayıcıyı devam ettir', 'devam ettir'],
    addMinute: ['bir dakika daha', 'bir dakika ekle', '1 dakika daha', '1 dakika ekle'],
    stopAlarm: ['alarmı durdur', 'alarmı kapat', 'alarmı sustur', 'sustur'],
  },
  de: {
    nextStep: ['nächster Schritt', 'weiter', 'zum nächsten Schritt'],
    previousStep: ['vorheriger Schritt', 'zurück', 'voriger Schritt', 'Schritt zurück'],
    startTimer: ['Timer starten', 'starte den Timer', 'starte Timer', 'Timer Start'],
    pauseTimer: ['Timer pausieren', 'Pause', 'Timer anhalten', 'Timer Pause', 'pausiere den Timer'],
    resumeTimer: ['Timer fortsetzen', 'fortsetzen', 'Timer weiter'],
    addMinute: ['noch eine Minute', 'eine Minute mehr', 'noch 1 Minute', '1 Minute mehr', 'eine Minute länger'],
    stopAlarm: ['Alarm aus', 'stopp', 'stop', 'Alarm stoppen', 'Wecker aus'],
  },
}

// Folded words that may accompany a command without changing it.
export const FILLER_WORDS = {
  en: ['please', 'ok', 'okay'],
  tr: ['lutfen', 'tamam'],
  de: ['bitte', 'ok', 'okay'],
}
