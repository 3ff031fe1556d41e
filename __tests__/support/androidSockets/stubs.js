// As little of Android and React Native as the socket library's Java needs on a
// plain JVM. Each class is `[kind, body]`, by its full name.

const ANNOTATION = ['@interface', '{}'];

export const STUBS = {
  'android.annotation.SuppressLint': ['@interface', '{ String[] value(); }'],
  'androidx.annotation.NonNull': ANNOTATION,
  'androidx.annotation.Nullable': ANNOTATION,
  'androidx.annotation.RawRes': ANNOTATION,
  'javax.annotation.Nullable': ANNOTATION,
  'android.content.Context': [
    'class',
    `{
    public static final String CONNECTIVITY_SERVICE = "";
    public native Object getSystemService(String name);
    public native String getPackageName();
    public native Context getResources();
    public native java.io.InputStream openRawResource(int id);
    public native int getIdentifier(String name, String type, String owner);
  }`,
  ],
  'android.net.ConnectivityManager': [
    'interface',
    `{
    class NetworkCallback {
      public void onAvailable(Network network) {}
      public void onUnavailable() {}
    }
    void requestNetwork(NetworkRequest request, NetworkCallback callback);
    Network[] getAllNetworks();
    NetworkCapabilities getNetworkCapabilities(Network network);
    LinkProperties getLinkProperties(Network network);
    boolean bindProcessToNetwork(Network network);
  }`,
  ],
  'android.net.LinkAddress': [
    'interface',
    '{ java.net.InetAddress getAddress(); }',
  ],
  'android.net.LinkProperties': [
    'interface',
    `{
    java.util.List<LinkAddress> getLinkAddresses();
    java.net.Inet4Address getDhcpServerAddress();
  }`,
  ],
  'android.net.Network': [
    'interface',
    '{ void bindSocket(java.net.Socket socket); }',
  ],
  'android.net.NetworkCapabilities': [
    'interface',
    `{
    int TRANSPORT_CELLULAR = 0, TRANSPORT_WIFI = 1, TRANSPORT_ETHERNET = 3;
    boolean hasTransport(int type);
  }`,
  ],
  'android.net.NetworkRequest': [
    'interface',
    `{
    class Builder {
      public native Builder addTransportType(int type);
      public native NetworkRequest build();
    }
  }`,
  ],
  'android.os.Build': [
    'interface',
    `{
    interface VERSION { int SDK_INT = 34; }
    interface VERSION_CODES { int O = 26, R = 30; }
  }`,
  ],
  'android.util.Base64': [
    'interface',
    `{
    int NO_WRAP = 2;
    static byte[] decode(String text, int flags) { return java.util.Base64.getDecoder().decode(text); }
    static String encodeToString(byte[] bytes, int flags) { return java.util.Base64.getEncoder().encodeToString(bytes); }
  }`,
  ],
  'android.util.Log': [
    'interface',
    '{ static void e(String tag, String text, Throwable cause) {} }',
  ],
  'org.json.JSONObject': ['class', '{}'],
  'org.bouncycastle.util.io.pem.PemObject': [
    'interface',
    '{ byte[] getContent(); }',
  ],
  'org.bouncycastle.util.io.pem.PemReader': [
    'class',
    `extends java.io.BufferedReader {
    public PemReader(java.io.Reader reader) { super(reader); }
    public native PemObject readPemObject();
  }`,
  ],

  'com.facebook.react.bridge.ReactMethod': ANNOTATION,
  'com.facebook.react.bridge.Promise': [
    'interface',
    `{
    void resolve(Object value);
    void reject(Throwable cause);
  }`,
  ],
  'com.facebook.react.bridge.ReadableArray': [
    'class',
    `extends java.util.ArrayList<Object> {
    public String getString(int index) { return (String) get(index); }
    public ReadableMap getMap(int index) { return (ReadableMap) get(index); }
  }`,
  ],
  'com.facebook.react.bridge.WritableArray': [
    'class',
    `extends ReadableArray {
    public void pushMap(ReadableMap map) { add(map); }
  }`,
  ],
  'com.facebook.react.bridge.ReadableMap': [
    'class',
    `extends java.util.HashMap<String, Object> {
    public boolean hasKey(String key) { return containsKey(key); }
    public String getString(String key) { return (String) get(key); }
    public int getInt(String key) { return (Integer) get(key); }
    public boolean getBoolean(String key) { return (Boolean) get(key); }
    public ReadableMap getMap(String key) { return (ReadableMap) get(key); }
    public ReadableArray getArray(String key) { return (ReadableArray) get(key); }
  }`,
  ],
  'com.facebook.react.bridge.WritableMap': [
    'class',
    `extends ReadableMap {
    public void putString(String key, String value) { put(key, value); }
    public void putInt(String key, int value) { put(key, value); }
    public void putBoolean(String key, boolean value) { put(key, value); }
    public void putMap(String key, ReadableMap value) { put(key, value); }
    public void putArray(String key, ReadableArray value) { put(key, value); }
  }`,
  ],
  'com.facebook.react.bridge.Arguments': [
    'interface',
    `{
    static WritableMap createMap() { return new WritableMap(); }
    static WritableArray createArray() { return new WritableArray(); }
  }`,
  ],
  'com.facebook.react.bridge.ReactContext': [
    'abstract class',
    `extends android.content.Context {
    public abstract <T> T getJSModule(Class<T> type);
  }`,
  ],
  'com.facebook.react.bridge.ReactApplicationContext': [
    'abstract class',
    'extends ReactContext {}',
  ],
  'com.facebook.react.bridge.ReactContextBaseJavaModule': [
    'abstract class',
    `{
    public ReactContextBaseJavaModule(ReactApplicationContext context) {}
    public void initialize() {}
    public abstract String getName();
  }`,
  ],
  'com.facebook.react.modules.core.DeviceEventManagerModule': [
    'interface',
    `{
    interface RCTDeviceEventEmitter { void emit(String name, Object body); }
  }`,
  ],
};
