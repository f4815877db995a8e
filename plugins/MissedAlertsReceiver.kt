package daykeep.alerts

import android.content.Context
import android.content.Intent
import expo.modules.notifications.notifications.model.Notification
import expo.modules.notifications.notifications.model.NotificationRequest
import expo.modules.notifications.notifications.triggers.DateTrigger
import expo.modules.notifications.service.NotificationsService
import org.json.JSONObject

private const val MAX_MISSED = 10
private const val MAX_SHOWN = 20

/** Keeps alerts from going unseen while no JavaScript runs. */
class MissedAlertsReceiver : NotificationsService() {
  override fun onPresentNotification(context: Context, intent: Intent) {
    // A failure to tidy up must not cost the alert.
    runCatching { makeRoom(context, intent) }
    super.onPresentNotification(context, intent)
  }

  /** Android drops an app's new alerts once 50 are showing, so the older ones go. */
  private fun makeRoom(context: Context, intent: Intent) {
    val presentation = getPresentationDelegate(context)
    val arriving = intent.getParcelableExtra<Notification>(NotificationsService.NOTIFICATION_KEY)
    // Android's own heading of the group has no trigger, and would take the whole group with it.
    val shown = presentation.getAllPresentedNotifications()
      .filter { it.notificationRequest.trigger != null }
      .sortedByDescending { it.originDate }
    val kept = (listOfNotNull(arriving) + shown)
      .distinctBy { occurrence(it.notificationRequest)?.toString() }
      .take(MAX_SHOWN)
    presentation.dismissNotifications(
      shown.filter { it !in kept }.map { it.notificationRequest.identifier }
    )
  }

  /** After a restart, shows the alerts that fell due meanwhile, which the library deletes unshown. */
  override fun onSetupScheduledNotifications(context: Context, intent: Intent) {
    val saved = getSchedulingDelegate(context).getAllScheduledNotifications()
    super.onSetupScheduledNotifications(context, intent)
    val now = System.currentTimeMillis()
    // The phone may have been off for days, so each record gets only its latest alert.
    saved
      .filter { dueAt(it) < now }
      .sortedByDescending { dueAt(it) }
      .distinctBy { recordIds(it) }
      .take(MAX_MISSED)
      .forEach { NotificationsService.receive(context, Notification(it)) }
  }

  /** A repeating trigger is never past: the library arms its next turn. */
  private fun dueAt(request: NotificationRequest): Long =
    (request.trigger as? DateTrigger)?.timestamp ?: Long.MAX_VALUE

  /** An alert that medicines share stands in only for another that names the same ones. */
  private fun recordIds(request: NotificationRequest): String? =
    occurrence(request)?.let { it.optString("id") + it.optString("sharedWith") }

  /** Reads device/alerts/payload.ts. The "open the app" alerts have none, so count as one. */
  private fun occurrence(request: NotificationRequest): JSONObject? =
    request.content.body?.optJSONObject("occurrence")
}
