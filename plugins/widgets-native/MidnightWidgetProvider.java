// with-widgets.ts prepends the package declaration.

import android.app.AlarmManager;
import android.app.PendingIntent;
import android.appwidget.AppWidgetManager;
import android.content.ComponentName;
import android.content.Context;
import android.content.Intent;

import com.reactnativeandroidwidget.RNWidgetProvider;

import java.util.Calendar;

/** Adds an update at local midnight to the periodic ones, each of which sets the alarm again. */
public class MidnightWidgetProvider extends RNWidgetProvider {
    /** The shortest window that Android 12 allows without the exact alarm permission. */
    private static final long ALARM_WINDOW_MS = 10 * 60 * 1000;

    @Override
    public void onUpdate(Context context, AppWidgetManager appWidgetManager, int[] appWidgetIds) {
        super.onUpdate(context, appWidgetManager, appWidgetIds);

        ComponentName component = new ComponentName(context, getClass());
        Intent intent = new Intent(AppWidgetManager.ACTION_APPWIDGET_UPDATE)
            .setComponent(component)
            .putExtra(AppWidgetManager.EXTRA_APPWIDGET_IDS, appWidgetManager.getAppWidgetIds(component));
        PendingIntent pendingIntent = PendingIntent.getBroadcast(
            context, 0, intent, PendingIntent.FLAG_UPDATE_CURRENT | PendingIntent.FLAG_IMMUTABLE);

        // An RTC alarm does not wake the device; a sleeping device delivers it when it next wakes.
        context.getSystemService(AlarmManager.class)
            .setWindow(AlarmManager.RTC, getNextMidnightMs(), ALARM_WINDOW_MS, pendingIntent);
    }

    private static long getNextMidnightMs() {
        Calendar calendar = Calendar.getInstance();
        calendar.add(Calendar.DAY_OF_YEAR, 1);
        calendar.set(Calendar.HOUR_OF_DAY, 0);
        calendar.set(Calendar.MINUTE, 0);
        calendar.set(Calendar.SECOND, 0);
        calendar.set(Calendar.MILLISECOND, 0);
        return calendar.getTimeInMillis();
    }
}
