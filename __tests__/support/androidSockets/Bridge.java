// Plays React Native's part for the socket module: takes calls from standard
// input, a token a line, and prints events and crashes as lines of JSON.
import com.asterinet.react.tcpsocket.TcpSocketModule;
import com.facebook.react.bridge.*;
import com.facebook.react.modules.core.DeviceEventManagerModule.RCTDeviceEventEmitter;
import java.io.*;
import java.lang.reflect.*;
import java.util.*;
import java.util.stream.Collectors;

public class Bridge {
  static final BufferedReader input = new BufferedReader(new InputStreamReader(System.in));

  static String json(Object value) {
    if (value instanceof Map<?, ?> map) {
      return map.entrySet().stream()
          .map(entry -> json(entry.getKey()) + ":" + json(entry.getValue()))
          .collect(Collectors.joining(",", "{", "}"));
    }
    if (value instanceof List<?> list) {
      return list.stream().map(Bridge::json).collect(Collectors.joining(",", "[", "]"));
    }
    return value instanceof String text ? '"' + text.replace('"', '\'') + '"' : String.valueOf(value);
  }

  static void print(Object... message) {
    System.out.println(json(Arrays.asList(message)));
  }

  /** A token's first letter gives its type. */
  static Object read() throws IOException {
    String token = input.readLine();
    if (token == null) {
      System.exit(0);
    }
    String rest = token.substring(1);
    switch (token.charAt(0)) {
      case 'n':
        return Integer.valueOf(rest);
      case 'b':
        return Boolean.valueOf(rest);
      case 'a':
        ReadableArray array = new ReadableArray();
        while (array.size() < Integer.parseInt(rest)) array.add(read());
        return array;
      case 'o':
        ReadableMap map = new ReadableMap();
        while (map.size() < Integer.parseInt(rest)) map.put((String) read(), read());
        return map;
      case 'p':
        return new Promise() {
          public void resolve(Object value) { print("resolve", value); }
          public void reject(Throwable cause) { print("reject", cause.toString()); }
        };
      default:
        return rest;
    }
  }

  static Map<String, Object> held(TcpSocketModule module) throws Exception {
    Map<String, Object> held = new HashMap<>();
    for (String name : List.of("socketMap", "pendingTLS")) {
      Field field = TcpSocketModule.class.getDeclaredField(name);
      field.setAccessible(true);
      held.put(name, ((Map<?, ?>) field.get(module)).size());
    }
    held.put("threads", Thread.activeCount());
    return held;
  }

  public static void main(String[] arguments) throws Exception {
    Thread.setDefaultUncaughtExceptionHandler((thread, cause) -> print("crash", cause.toString()));
    RCTDeviceEventEmitter emitter = (name, body) -> print("event", name, body);
    TcpSocketModule module = new TcpSocketModule(new ReactApplicationContext() {
      public <T> T getJSModule(Class<T> type) { return type.cast(emitter); }
    });
    module.initialize();
    while (true) {
      Object name = read();
      Object[] values = ((List<?>) read()).toArray();
      if (name.equals("held")) {
        ((Promise) values[0]).resolve(held(module));
        continue;
      }
      try {
        Arrays.stream(TcpSocketModule.class.getMethods())
            .filter(method -> method.getName().equals(name))
            .findFirst().orElseThrow().invoke(module, values);
      } catch (InvocationTargetException failure) {
        print("crash", failure.getCause().toString());
      }
    }
  }
}
