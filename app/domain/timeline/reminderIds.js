const PREFIX = 'reminder'

export const createReminderId = (mealId, eventKey) => [PREFIX, mealId, eventKey].join('_')

/** Returns the meal of the notification `id`, or null if that is not a reminder. */
export function getReminderMealId(id) {
  const [prefix, mealId] = id.split('_')
  return prefix === PREFIX ? mealId : null
}
