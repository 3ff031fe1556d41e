// GStreamer's ONVIF replay server for one MP4 file, at rtsp://127.0.0.1:PORT/replay.
// Usage: replayServer FILE START, where START is the recording's Unix time. Prints PORT.
#include <gst/rtsp-server/rtsp-onvif-server.h>
#include <stdio.h>

#define NTP_TO_UNIX_SECONDS 2208988800ULL

static gint64 start_ns;

static gint64 in_file(gint64 ns) { return ns < 0 ? ns : MAX(ns - start_ns, 0); }

// The server seeks in time since 1900; the file counts from its own start.
static GstPadProbeReturn shift_seek(GstPad *pad, GstPadProbeInfo *info, gpointer unused) {
  GstEvent *event = GST_PAD_PROBE_INFO_EVENT(info);
  if (GST_EVENT_TYPE(event) == GST_EVENT_SEEK) {
    gdouble rate;
    GstFormat format;
    GstSeekFlags flags;
    GstSeekType from_type, to_type;
    gint64 from, to;
    gst_event_parse_seek(event, &rate, &format, &flags, &from_type, &from, &to_type, &to);
    GstEvent *shifted = gst_event_new_seek(rate, format, flags, from_type, in_file(from), to_type, in_file(to));
    gst_event_set_seqnum(shifted, gst_event_get_seqnum(event));
    gst_event_unref(event);
    GST_PAD_PROBE_INFO_DATA(info) = shifted;
  }
  return GST_PAD_PROBE_OK;
}

static void configure(GstRTSPMediaFactory *factory, GstRTSPMedia *media, gpointer unused) {
  GstElement *stamper = gst_bin_get_by_name(GST_BIN(gst_rtsp_media_get_element(media)), "pay0");
  gst_pad_add_probe(gst_element_get_static_pad(stamper, "src"), GST_PAD_PROBE_TYPE_EVENT_UPSTREAM, shift_seek, NULL, NULL);
}

int main(int argc, char **argv) {
  gst_init(&argc, &argv);
  start_ns = (g_ascii_strtoull(argv[2], NULL, 10) + NTP_TO_UNIX_SECONDS) * GST_SECOND;

  GstRTSPMediaFactory *factory = gst_rtsp_onvif_media_factory_new();
  gst_rtsp_onvif_media_factory_set_replay_support(GST_RTSP_ONVIF_MEDIA_FACTORY(factory), TRUE);
  gst_rtsp_media_factory_set_media_gtype(factory, GST_TYPE_RTSP_ONVIF_MEDIA);
  gst_rtsp_media_factory_set_launch(factory, g_strdup_printf(
      "( filesrc location=\"%s\" ! qtdemux ! h264parse ! rtph264pay ! rtponviftimestamp name=pay0 "
      "ntp-offset=%" G_GINT64_FORMAT " set-e-bit=true set-t-bit=true drop-out-of-segment=false )",
      argv[1], start_ns));
  g_signal_connect(factory, "media-configure", G_CALLBACK(configure), NULL);

  GstRTSPServer *server = gst_rtsp_onvif_server_new();
  gst_rtsp_server_set_address(server, "127.0.0.1");
  gst_rtsp_server_set_service(server, "0");
  gst_rtsp_mount_points_add_factory(gst_rtsp_server_get_mount_points(server), "/replay", factory);
  gst_rtsp_server_attach(server, NULL);
  printf("%d\n", gst_rtsp_server_get_bound_port(server));
  fflush(stdout);
  g_main_loop_run(g_main_loop_new(NULL, FALSE));
}
