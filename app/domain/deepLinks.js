export const TIMERS_URL = 'simmerfold://timers'
