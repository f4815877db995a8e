package daykeep.alerts

import android.content.Context
import android.content.Intent
import expo.modules.notifications.notifications.model.Notification
import expo.modules.notifications.notifications.model.NotificationRequest
import expo.modules.notifications.notifications.triggers.DateTrigger
import expo.modules.notifications.service.NotificationsService

private const val MAX_SHOWN = 10

/** After a restart, shows the alerts that fell due meanwhile, which the library deletes unshown. */
class MissedAlertsReceiver : NotificationsService() {
  override fun onSetupScheduledNotifications(context: Context, intent: Intent) {
    val saved = getSchedulingDelegate(context).getAllScheduledNotifications()
    super.onSetupScheduledNotifications(context, intent)
    val now = System.currentTimeMillis()
    // The phone may have been off for days, so each record gets only its latest alert.
    saved
      .filter { dueAt(it) < now }
      .sortedByDescending { dueAt(it) }
      .distinctBy { recordId(it) }
      .take(MAX_SHOWN)
      .forEach { NotificationsService.receive(context, Notification(it)) }
  }

  /** A repeating trigger is never past: the library arms its next turn. */
  private fun dueAt(request: NotificationRequest): Long =
    (request.trigger as? DateTrigger)?.timestamp ?: Long.MAX_VALUE

  /** Reads device/alerts/payload.ts. The "open the app" alerts have none, so count as one. */
  private fun recordId(request: NotificationRequest): String? =
    request.content.body?.optJSONObject("occurrence")?.optString("id")
}
