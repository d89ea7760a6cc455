/** The glow ends at this multiple of the moon's radius. */
export const MOON_GLOW_RATIO = 1.3;

/** SkSL in units of the moon's radius: x points to the lunar east, y south and z to the Earth. */
export const MOON_SHADER_SOURCE = `
  uniform shader albedoMap;
  // 0.5 is level ground, and a higher value tilts eastward.
  uniform shader slopeMap;
  uniform float3 sunDirection;
  uniform float edgeWidth;

  const float3 MARIA_COLOR = float3(0.47, 0.48, 0.51);
  const float3 HIGHLAND_COLOR = float3(1.0, 0.975, 0.90);
  const float3 EARTHSHINE_COLOR = float3(0.15, 0.18, 0.26);
  const float3 SHADOW_COLOR = float3(0.035, 0.05, 0.11);
  const float3 GLOW_COLOR = float3(0.86, 0.88, 0.95);
  const float RELIEF_SCALE = 0.85;

  float getSunlight(float3 normal, float slope) {
    // Its length is the cosine of the latitude, which offsets the map's long polar shadows.
    float3 east = float3(normal.z, 0, -normal.x);
    float levelIncidence = dot(normal, sunDirection);
    // No shadow is visible at full moon, or behind the ridges at the limb.
    float relief = RELIEF_SCALE * slope * abs(sunDirection.x) * sqrt(normal.z);
    float incidence = max(levelIncidence + relief * dot(east, sunDirection), 0);
    // The Lommel-Seeliger law, by which a full moon is as bright at the limb as at the center.
    float reflectance = min(2 * incidence / (max(levelIncidence, 0) + normal.z), 1.1);
    float terminator = smoothstep(-0.03, 0.15 * normal.z, levelIncidence);
    return sqrt(reflectance) * terminator;
  }

  float3 getSurfaceColor(float3 normal, float albedo, float slope) {
    float3 ground = mix(MARIA_COLOR, HIGHLAND_COLOR, (albedo - 0.27) / 0.47);
    // The Earth is full when the moon is new.
    float earthshine = 0.7 - 0.3 * sunDirection.z;
    float3 nightColor = SHADOW_COLOR + ground * ground * EARTHSHINE_COLOR * earthshine;
    return saturate(mix(nightColor, ground, getSunlight(normal, slope)));
  }

  float getGlowOpacity(float2 point, float radius) {
    float litFraction = (1 + sunDirection.z) / 2;
    float sunwardFraction = (1 + sunDirection.x * point.x / max(radius, 1)) / 2;
    float falloff = saturate((${MOON_GLOW_RATIO} - radius) / (${MOON_GLOW_RATIO} - 1));
    return 0.4 * sqrt(litFraction) * sunwardFraction * falloff * falloff * falloff;
  }

  half4 main(float2 point) {
    float radius = length(point);
    float2 diskPoint = point / max(radius / (1 - edgeWidth / 2), 1);
    float3 normal = float3(diskPoint, sqrt(1 - dot(diskPoint, diskPoint)));
    // Skia selects a mipmap level only for a child that main evaluates at its own coordinates.
    float albedo = albedoMap.eval(point).r;
    float slope = slopeMap.eval(point).r - 0.5;
    float4 surface = float4(getSurfaceColor(normal, albedo, slope), 1);
    float4 glow = float4(GLOW_COLOR, 1) * getGlowOpacity(point, radius);
    return half4(mix(surface, glow, smoothstep(1 - edgeWidth, 1 + edgeWidth, radius)));
  }
`;
